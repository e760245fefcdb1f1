export { SettingsContext, useSettings } from './context';
export type { AppSettings } from './settings';
