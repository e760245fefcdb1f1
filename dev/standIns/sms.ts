import { formatPhone } from '@duocmua/domain/signIn';

import { json } from './route';

import type { Log, Route } from './route';

export type SentSms = { to: string; text: string; code: string | undefined };

/** An SMS gateway that prints each code. GET lists what it took, oldest first. */
export function smsRoute(log: Log): Route {
  const outbox: SentSms[] = [];
  return ({ method, body }) => {
    if (method !== 'POST') {
      return json(outbox);
    }
    const { to, text } = JSON.parse(body);
    const code = /\d{6}/.exec(text)?.[0];
    outbox.push({ to, text, code });
    log(`SMS code for ${formatPhone(to)}: ${code}`);
    return { status: 202 };
  };
}
