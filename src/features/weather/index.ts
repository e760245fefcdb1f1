export { TodayCard } from './components/TodayCard';
export { useWeather } from './hooks/useWeather';
export { useWeekday } from './hooks/useDayName';
