import type { Language } from '../text';

// Written out because Intl's output differs between phones, and iOS lacks `signDisplay`.
const MARKS: Record<Language, { group: string; decimal: string }> = {
  vi: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
};

export function formatNumber(value: number, language: Language, maxDecimals = 0): string {
  const { group, decimal } = MARKS[language];
  const rounded = Math.abs(value).toFixed(maxDecimals);
  const [whole, fraction = ''] = rounded.split('.');
  const sign = value < 0 && Number(rounded) > 0 ? '−' : '';
  const tail = fraction.replace(/0+$/, '');
  return sign + whole.replace(/\B(?=(\d{3})+$)/g, group) + (tail && decimal + tail);
}

export function formatSigned(value: number, language: Language, maxDecimals = 0): string {
  const text = formatNumber(value, language, maxDecimals);
  return value > 0 && text !== '0' ? `+${text}` : text;
}

export function formatMoney(dong: number, language: Language): string {
  return `${formatNumber(dong, language)}\u00a0₫`;
}
