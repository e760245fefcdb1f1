export { MoversCard } from './components/MoversCard';
export { useMovers } from './hooks/useMovers';
