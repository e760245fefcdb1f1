import { Problem } from '../../dev/run/lifetime';
import { SCREEN_TABLE } from '../support/screens';

import { LOOKS } from './looks';
import { MOMENTS } from './moments';
import { STATES } from './states';

import type { Scene } from './moments';

const SCENES: Scene[] = [...SCREEN_TABLE, ...MOMENTS];

function named<T extends { name: string }>(all: T[], words: string[]): T[] {
  const chosen = all.filter(({ name }) => words.includes(name));
  return chosen.length > 0 ? chosen : all;
}

/** Each word is a state, a look, or a part of a screen's name. */
export function readFilter(words: string[]) {
  const known = [...STATES, ...LOOKS].map(({ name }) => name);
  const names = words
    .filter(word => !known.includes(word))
    .flatMap(word => {
      const found = SCENES.map(({ name }) => name).filter(name =>
        name.toLowerCase().includes(word.toLowerCase()),
      );
      if (found.length === 0) {
        throw new Problem(
          `"${word}" is in no screen's name, and is none of: ${known.join(', ')}.`,
        );
      }
      return found;
    });
  return {
    scenes: named(SCENES, names),
    states: named(STATES, words),
    looks: named(LOOKS, words),
  };
}
