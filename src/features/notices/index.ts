export { useItemNotices } from './hooks/useItemNotices';
export { useOnNotice } from './hooks/useOnNotice';
