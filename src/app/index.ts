export { createApp } from './createApp';
export type { AppServices, FirebaseHooks } from '@/api';
