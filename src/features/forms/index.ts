export { FormPage } from './components/FormPage';
export { RestoredNote } from './components/RestoredNote';
export { SendStatus } from './components/SendStatus';
export { useDraftForm } from './hooks/useDraftForm';
export type { DraftForm } from './hooks/useDraftForm';
export { storedDraft } from './services/draftKeeper';
export type { Sending } from './services/sendDraft';
