export { TopNewsCard } from './components/TopNewsCard';
export { useTopNews } from './hooks/useHeadlines';
