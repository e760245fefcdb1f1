import type { Tone } from '@/theme';
import type { ViewProps } from 'react-native';

export type MeterProps = {
  /** From 0 to 1. */
  value: number;
  /** What is measured, for screen readers. */
  label: string;
  tone?: Tone;
};

export function percentOf(value: number): number {
  return Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
}

export function meterAccess(label: string, percent?: number): ViewProps {
  const reading =
    percent === undefined
      ? {}
      : { 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': percent };
  return { accessible: true, role: 'progressbar', 'aria-label': label, ...reading };
}
