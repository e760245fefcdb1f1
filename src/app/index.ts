export { createApp } from './createApp';
export type { AppServices } from '@/api';
