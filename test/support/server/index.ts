export { setUpServer } from './setUpServer';
