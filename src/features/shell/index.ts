export { ContactRow } from './components/ContactRow';
export { ErrorBoundary } from './components/ErrorBoundary';
export { ScreenFrame } from './components/ScreenFrame';
export { StackHeader } from './components/StackHeader';
export { TabHeader } from './components/TabHeader';
export { tabRoute, useAppNavigation, useOpenTab } from './hooks/useAppNavigation';
export { useDeletion } from './hooks/useDeletion';
export { usePassesGate } from './hooks/usePassesGate';
export { useToastAction } from './hooks/useToastAction';
