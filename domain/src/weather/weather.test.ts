import fc from 'fast-check';

import { dayStart, HOUR_MS, shiftDay } from '../dates';

import {
  adviceFor,
  foldNights,
  outlookAt,
  placeNear,
  roundPoint,
  skyOf,
  sprayHours,
  sprayWindows,
} from '.';
import { deltaT } from './spraying';

// All the weather here is made up. Hours are counted from midnight on 8 January.
const START = dayStart('2027-01-08');
const at = hour => START + hour * HOUR_MS;
const MILD = { temperature: 27, humidity: 75, wind: 2, code: 1, isDay: 1, rain: 0 };

const hoursWith = (changes = {}, length = 168) => ({
  start: START,
  ...Object.fromEntries(
    Object.entries(MILD).map(([measure, value]) => [
      measure,
      Object.assign(Array(length).fill(value), changes[measure]),
    ]),
  ),
});
const span = (from, count, value) =>
  Object.fromEntries(Array.from({ length: count }, (_, step) => [from + step, value]));
const stateOf = (rule, readings, now = at(14)) =>
  adviceFor(hoursWith({ [rule]: readings }), now).find(each => each.rule === rule).state;

describe('advice at 14:00', () => {
  test.each([
    ['rain', '12 mm stamped 14:00, which has already fallen', { 14: 12 }, 'clear'],
    ['rain', '9.9 mm', { 15: 9.9 }, 'clear'],
    ['rain', '10 mm', { 15: 10 }, 'warns'],
    ['rain', '10 mm in parts that add up short', { 15: 0.1, 16: 8.2, 17: 1.7 }, 'warns'],
    ['rain', '10 mm at the 24th stamp', { 38: 10 }, 'warns'],
    ['rain', '10 mm at the 25th stamp', { 39: 10 }, 'clear'],
    ['rain', 'one unknown hour', { 20: null }, 'unknown'],
    ['rain', '10 mm beside an unknown hour', { 15: 10, 20: null }, 'warns'],
    ['wind', '8 m/s', { 20: 8 }, 'clear'],
    ['wind', '8.1 m/s', { 20: 8.1 }, 'warns'],
    ['wind', 'no series', span(0, 168, null), 'unknown'],
    ['humidity', '90% for 6 hours', span(22, 6, 90), 'warns'],
    ['humidity', '90% for 5 hours', span(22, 5, 90), 'clear'],
    ['humidity', '89% all day', span(0, 48, 89), 'clear'],
    ['humidity', '6 hours, of which one is past', span(14, 6, 95), 'clear'],
    ['humidity', '8 hours with a break', { ...span(20, 9, 95), 24: 80 }, 'clear'],
    ['humidity', '8 hours with a gap', { ...span(20, 9, 95), 24: null }, 'unknown'],
  ])('%s: %s', (rule, _case, readings, state) => {
    expect(stateOf(rule, readings)).toBe(state);
  });

  test('hours past the end of the forecast are unknown', () => {
    expect(stateOf('rain', {}, at(143))).toBe('clear');
    expect(stateOf('rain', {}, at(144))).toBe('unknown');
  });
});

describe('spraying', () => {
  test.each([
    [26, 92, 1],
    [28, 80, 2.8],
    [30, 70, 4.4],
    [35, 40, 10.5],
  ])('delta T at %d °C and %d%% is about %d', (celsius, humidity, expected) => {
    expect(Math.abs(deltaT(celsius, humidity) - expected)).toBeLessThan(0.15);
  });

  test.each([
    [{}, 'good', 'fine'],
    [{ wind: { 8: 4.2 }, temperature: { 8: 30 } }, 'good', 'fine'],
    [{ rain: { 8: 2, 15: 2 } }, 'good', 'fine'],
    [{ rain: { 14: 0.1 } }, 'caution', 'rainLater'],
    [{ temperature: { 8: 30.1 } }, 'caution', 'hot'],
    [{ humidity: { 8: 92 } }, 'caution', 'dampAir'],
    [{ humidity: { 8: 40 } }, 'caution', 'dryAir'],
    [{ wind: { 8: 4.3 } }, 'poor', 'breezy'],
    [{ wind: { 8: 8.1 } }, 'avoid', 'strongWind'],
    [{ wind: { 30: 8.1 } }, 'avoid', 'strongWind'],
    [{ rain: { 11: 0.1 } }, 'avoid', 'rainSoon'],
    [{ rain: { 30: 10 } }, 'avoid', 'heavyRain'],
    [{ temperature: { 8: 35.1 } }, 'avoid', 'scorching'],
    [{ isDay: { 8: 0 } }, 'night', 'night'],
    [{ wind: { 8: null } }, 'unknown', 'unknown'],
    [{ rain: { 25: null } }, 'unknown', 'unknown'],
  ])('08:00 with %j is %s', (changes, rating, reason) => {
    expect(sprayHours(hoursWith(changes), at(8.5))[0]).toMatchObject({
      time: at(8),
      rating,
      reason,
    });
  });

  test('after a downpour the next good hours begin once its advice has run out', () => {
    const strip = sprayHours(hoursWith({ rain: { 9: 20 }, wind: { 40: 5 } }), at(8));
    expect(strip).toHaveLength(48);
    expect(sprayWindows(strip)).toEqual([
      { from: at(33), to: at(40) },
      { from: at(41), to: at(56) },
    ]);
  });

  test('a night is one entry, with its low and its worst sky', () => {
    const hours = hoursWith({
      isDay: span(18, 12, 0),
      temperature: { 20: null, 28: 21 },
      code: { 23: 95 },
    });
    expect(foldNights(sprayHours(hours, at(17))).slice(0, 3)).toMatchObject([
      { time: at(17), rating: 'good' },
      { time: at(18), rating: 'night', temperature: 21, code: 95 },
      { time: at(30), rating: 'good' },
    ]);
  });

  test('no hour is good while a rule says to delay or avoid', () => {
    const events = values =>
      fc.dictionary(fc.nat(90).map(String), fc.constantFrom(...values), { maxKeys: 3 });
    const weather = fc.record({
      rain: events([null, 0.1, 5, 10]),
      wind: events([null, 4, 8, 9]),
    });
    let goodHours = 0;
    fc.assert(
      fc.property(weather, fc.nat(24 * 60), (changes, minutes) => {
        const [hours, now] = [hoursWith(changes), at(minutes / 60)];
        for (const { time } of sprayHours(hours, now).filter(h => h.rating === 'good')) {
          const moments = time <= now + 24 * HOUR_MS ? [time, now] : [time];
          const findings = moments.flatMap(moment => adviceFor(hours, moment));
          expect(findings.filter(({ state }) => state !== 'clear')).toEqual([]);
          goodHours += 1;
        }
      }),
      { seed: 3, numRuns: 200 },
    );
    expect(goodHours).toBeGreaterThan(1000);
  });
});

describe('a saved forecast', () => {
  const forecast = {
    fetchedAt: at(6),
    current: { ...MILD, temperature: 22 },
    hours: hoursWith({ temperature: { 60: 33 }, rain: { 10: 30 } }),
    days: Array.from({ length: 7 }, (_, step) => ({ day: shiftDay('2027-01-08', step) })),
  };

  test('gives the reported conditions in its first hour', () => {
    const { current, isOld, advice, days } = outlookAt(forecast, at(6.5));
    expect([current.temperature, isOld, advice[0].state]).toEqual([22, false, 'warns']);
    expect(days).toHaveLength(7);
  });

  test('two days on, speaks only of what is still ahead', () => {
    const { current, isOld, advice, days } = outlookAt(forecast, at(60.5));
    expect([current.temperature, isOld, advice[0].state]).toEqual([33, true, 'clear']);
    expect(days.map(({ day }) => day.slice(8))).toEqual(['10', '11', '12', '13', '14']);
  });

  test('says nothing once its last hour has come', () => {
    expect(outlookAt(forecast, at(166.9))).not.toBeNull();
    expect(outlookAt(forecast, at(167))).toBeNull();
  });
});

test('a position is rounded to two places and named by the nearest province', () => {
  const point = roundPoint({ lat: 9.60251, lon: 105.97391 });
  expect(point).toEqual({ lat: 9.6, lon: 105.97 });
  expect(placeNear(point).name).toBe('Sóc Trăng');
  expect(placeNear({ lat: 48.15, lon: 17.11 })).toBeNull();
});

test('a sky is known by its code, and never guessed', () => {
  expect([0, 81, 97, 4, null].map(skyOf)).toEqual([
    'clear',
    'showers',
    'thunder',
    null,
    null,
  ]);
});
