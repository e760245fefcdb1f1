export { useItemNotices } from './hooks/useItemNotices';
