import { dayOf, formatDay, formatMoment } from '../dates';

import { intervalFinding } from './interval';

import type { Trace } from './batch';
import type { EarlyHarvest } from './interval';
import type { TraceWords } from './words';
import type { Day } from '../dates';

type Fact = { label: string; value: string };

export type Remark = { tone: 'green' | 'amber' | 'red'; title: string; text: string };

export function harvestFact(day: Day, words: TraceWords, now: number): Fact {
  const label = day > dayOf(now) ? words.plannedHarvest : words.fields.harvestDate;
  return { label, value: formatDay(day) };
}

export function batchFacts(trace: Trace, words: TraceWords, now: number): Fact[] {
  const declared = (field: 'address' | 'area' | 'areaCode' | 'officialCode'): Fact => ({
    label: words.fields[field],
    value: trace[field],
  });
  return [
    { label: words.producer, value: trace.producerName ?? words.formerMember },
    declared('address'),
    declared('area'),
    declared('areaCode'),
    harvestFact(trace.harvestDate, words, now),
    declared('officialCode'),
    { label: words.createdAt, value: formatMoment(trace.createdAt) },
  ].filter(({ value }) => value);
}

export function earlyRemark(
  early: EarlyHarvest | null,
  words: TraceWords,
): Remark | null {
  return (
    early && {
      tone: 'red',
      title: words.early.title,
      text: words.early.text(formatDay(early.harvestDate), formatDay(early.clearOn)),
    }
  );
}

/** Null with no spraying on record, which proves nothing either way. */
export function intervalRemark(trace: Trace, words: TraceWords): Remark | null {
  const finding = intervalFinding(trace.harvestDate, trace.events);
  if (finding.status === 'early') {
    return earlyRemark(finding, words);
  }
  const tone = finding.status === 'kept' ? 'green' : 'amber';
  return finding.status === 'noSpraying'
    ? null
    : { tone, ...words.interval[finding.status] };
}
