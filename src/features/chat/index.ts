export { ChatsButton } from './components/ChatsButton';
export { useContact } from './hooks/useContact';
