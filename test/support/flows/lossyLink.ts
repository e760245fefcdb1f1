import { createRandom } from '../../../dev/seed/random';
import { ports } from '../stack';

import type { BrowserContext, Route } from '@playwright/test';

export type Losses = {
  /** The share of requests that never reach the server. */
  dropRequests?: number;
  /** The share that the server carries out, but whose answer never comes back. */
  loseResponses?: number;
  /** Spares the addresses that don't match. Writes match `:commit`; callables, their name. */
  only?: RegExp;
  /** The link heals by itself after this many losses. */
  times?: number;
};

export type LossyLink = { dropped: number; lost: number; heal(): void };

/** Spoils the link to every server but the one that the app itself is loaded from. */
export async function spoilLink(
  context: BrowserContext,
  isOnline: () => boolean,
  { dropRequests = 0, loseResponses = 0, only = /./, times = Infinity }: Losses,
): Promise<LossyLink> {
  const random = createRandom('link');
  let most = times;
  const link: LossyLink = {
    dropped: 0,
    lost: 0,
    heal() {
      most = 0;
    },
  };

  async function carry(route: Route): Promise<void> {
    const draw = isOnline() && link.dropped + link.lost < most ? random.next() : 1;
    if (draw >= dropRequests + loseResponses) {
      return route.fallback();
    }
    // A GET changes nothing, and a listener's GET has no end to wait for.
    if (draw < dropRequests || route.request().method() === 'GET') {
      link.dropped += 1;
    } else {
      link.lost += 1;
      await route.fetch();
    }
    return route.abort('connectionreset');
  }

  await context.route(
    url => Number(url.port) !== ports.app && only.test(url.href),
    carry,
  );
  return link;
}
