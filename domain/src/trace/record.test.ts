import { eventOn, RICE, traceWith } from '../../../test/support/trace';

import { TRACE_LIMITS } from './batch';
import { declareBatch, declareEvent, strikeEvent } from './changes';
import { describeCorrections, describeEvents } from './describeHistory';
import { earlyHarvestWith, intervalFinding } from './interval';
import { en } from './wordsEn';

const NOW = Date.parse('2027-01-31T09:00+07:00');
const day = number => `2027-01-${String(number).padStart(2, '0')}`;
const spray = (on, intervalDays, more) => ({
  ...eventOn(day(on), 'spraying', { intervalDays }),
  removedAt: null,
  ...more,
});
const harvest = on => ({ ...eventOn(day(on), 'harvest'), removedAt: null });
const early = (on, clear) => ({ harvestDate: day(on), clearOn: day(clear) });
const after = (trace, ...changes) =>
  changes.reduce((last, change, index) => change(last, NOW + index).value, trace);

test.each([
  ['no spraying', 20, [harvest(20)], { status: 'noSpraying' }],
  ['the first clear day', 15, [spray(1, 14), harvest(15)], { status: 'kept' }],
  ['a harvest a day early', 15, [spray(1, 14), harvest(14)], early(14, 15)],
  ['a planned date a day early', 14, [spray(1, 14)], early(14, 15)],
  ['the longest wait of several', 12, [spray(1, 21), spray(8, 3)], early(12, 22)],
  ['a spraying on the day', 5, [harvest(5), spray(5, 1)], early(5, 6)],
  ['an interval of zero', 5, [spray(5, 0)], { status: 'kept' }],
  ['a missing interval', 30, [spray(1, 3), spray(2, null)], { status: 'unknown' }],
  ['early as well as unknown', 3, [spray(1, 3), spray(2, null)], early(3, 4)],
  ['a spraying after the date', 5, [spray(9, 7)], { status: 'sprayedAfter' }],
  ['a second picking', 5, [harvest(5), spray(9, 7), harvest(12)], early(12, 16)],
  ['a removed spraying', 5, [spray(4, 7, { removedAt: 1 })], { status: 'noSpraying' }],
])('the interval, with %s', (_name, planned, events, expected) => {
  expect(intervalFinding(day(planned), events)).toMatchObject(expected);
});

test('a producer is warned only of what the new event causes', () => {
  expect(earlyHarvestWith(spray(10, 14), day(20), [])).toEqual(early(20, 24));
  expect(earlyHarvestWith(spray(10, 7), day(20), [harvest(12)])).toEqual(early(12, 17));
  expect(earlyHarvestWith(harvest(12), day(20), [spray(10, 7)])).toEqual(early(12, 17));
  expect(earlyHarvestWith(spray(1, 3), day(20), [spray(19, 7)])).toBeNull();
});

test('events go by date, and on one date keep their order of entry through an edit', () => {
  const trace = after(
    traceWith([eventOn(day(9), 'shipping'), eventOn(day(9), 'packing'), harvest(2)]),
    declareEvent('e0', eventOn(day(9), 'shipping', { note: 'Ghe' })),
  );
  expect(describeEvents(trace, en).map(({ title, times }) => [title, ...times])).toEqual([
    ['Harvest · 02/01/2027', 'Entered 06:30 08/01/2027'],
    ['Shipping · 09/01/2027', 'Entered 06:30 08/01/2027', 'Corrected 09:00 31/01/2027'],
    ['Packing · 09/01/2027', 'Entered 06:30 08/01/2027'],
  ]);
});

test('corrections show what was replaced or removed, but no former address', () => {
  const trace = after(
    traceWith([spray(3, 0, { pesticide: 'Abamectin' }), harvest(4)]),
    declareEvent('e0', eventOn(day(2), 'fertilizing', { intervalDays: 5 })),
    declareBatch({ ...RICE, certifications: [], address: '' }),
    strikeEvent('e1'),
  );
  expect(describeCorrections(trace, en).map(({ lines }) => lines)).toEqual([
    ['The producer removed this event.'],
    ['Certifications: was “VietGAP”', 'Address: changed'],
    [
      'Event: was Spraying',
      'Date: was 03/01/2027',
      'Product sprayed: was “Abamectin”',
      'Pre-harvest interval: was 0 days',
    ],
  ]);
  expect(describeEvents(trace, en)[1].flag.label).toBe('Removed');
  expect(trace.eventCount).toBe(1);
  expect(JSON.stringify(trace)).not.toContain(RICE.address);
});

test('a full record refuses more, yet takes a repeat and a removal', () => {
  const sowing = note => eventOn(day(1), 'sowing', { note });
  const full = after(
    traceWith(Array(TRACE_LIMITS.events).fill(sowing(''))),
    ...Array.from({ length: TRACE_LIMITS.corrections }, (_, n) =>
      declareEvent('e0', sowing(`${n}`)),
    ),
  );
  expect(declareEvent('new', sowing(''))(full, NOW).fault).toMatch('tooManyEvents');
  expect(declareEvent('e1', sowing('x'))(full, NOW).fault).toMatch('tooManyCorrections');
  expect(after(full, declareEvent('e1', sowing('')))).toBe(full);
  expect(after(full, strikeEvent('e1')).eventCount).toBe(TRACE_LIMITS.events - 1);
});
