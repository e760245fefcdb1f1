export { i18n } from './i18n';
export { joinFacts } from './joinFacts';
export type { TextKey } from './types';
export { useFailureText, useFaultText } from './useFaultText';
export { useFormat } from './useFormat';
export { useLanguage } from './useLanguage';
