import { isIPv6 } from 'node:net';

import type { Request } from 'firebase-functions/https';

/** One subscriber holds a whole /64, so its first four groups stand for it. */
function networkOf(address: string): string {
  const [head, tail = []] = address
    .split('::')
    .map(half => half.split(':').filter(Boolean));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map(group => parseInt(group, 16).toString(16))
    .join(':');
}

export function callerAddress({
  headers,
  ip = '',
}: Pick<Request, 'headers' | 'ip'>): string {
  // Google's front end appends the true address. Earlier entries are the caller's own words.
  const hops = String(headers['x-forwarded-for'] ?? ip).split(',');
  const address = hops[hops.length - 1].trim().replace(/^::ffff:(?=.*\.)/, '');
  return isIPv6(address) ? networkOf(address) : address;
}
