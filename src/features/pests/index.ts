export { GuideRow } from './components/GuideRow';
export { PestPart } from './components/PestPart';
