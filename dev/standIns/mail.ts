import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { json } from './route';

import type { Log, Route } from './route';

export type ReceivedMail = { to: string[]; raw: string };

/** An SMTP server that keeps what it is sent, and the route that lists it. */
export function mailInbox(log: Log): { smtp: SMTPServer; route: Route } {
  const inbox: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username }, _session, done): void => done(null, { user: username }),
    onData(stream, { envelope }, done): void {
      const to = envelope.rcptTo.map(({ address }) => address);
      text(stream).then(raw => {
        inbox.push({ to, raw });
        log(`E-mail for ${to.join(', ')}`);
        done();
      }, done);
    },
  });
  return { smtp, route: () => json(inbox) };
}
