export { AccountPanel } from './components/menu/AccountPanel';
export { MenuHeader } from './components/menu/MenuHeader';
