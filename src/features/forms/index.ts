export { FormPage } from './components/FormPage';
export { useDraftForm } from './hooks/useDraftForm';
export type { DraftForm } from './hooks/useDraftForm';
export type { Sending } from './services/sendDraft';
