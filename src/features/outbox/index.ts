export { OutboxNote } from './components/OutboxNote';
export { RefusalNote } from './components/RefusalNote';
export { UnqueuedNote } from './components/UnqueuedNote';
export { useKeepSending } from './hooks/useKeepSending';
export { dequeue, enqueue, isDue, sendAgain } from './services/queue';
export type { Outbox, Queued } from './services/queue';
export { sendDue } from './services/sendDue';
