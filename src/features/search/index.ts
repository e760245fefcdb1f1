export { NoMatch } from './components/NoMatch';
export { defineSearch } from './services/defineSearch';
