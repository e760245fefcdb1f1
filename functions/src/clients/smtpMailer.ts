import type { Mailer } from '../core';
import type * as Nodemailer from 'nodemailer';

type SmtpSettings = {
  host: string;
  port: number;
  user: string;
  password: string;
  from: string;
};

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];
const IMPLICIT_TLS_PORT = 465;
const DEADLINE_MS = 15_000;

/** Mail that leaves the machine is encrypted or not sent. */
export function tlsOptions(
  host: string,
  port: number,
): Record<'secure' | 'requireTLS' | 'ignoreTLS', boolean> {
  const isLoopback = LOOPBACK_HOSTS.includes(host);
  return {
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
  };
}

export function smtpMailer({ host, port, user, password, from }: SmtpSettings): Mailer {
  return {
    async send({ to, subject, text }): Promise<void> {
      // Loaded here, so that the functions that send no mail start without it.
      const { createTransport }: typeof Nodemailer = require('nodemailer');
      await createTransport({
        host,
        port,
        ...tlsOptions(host, port),
        auth: { user, pass: password },
        connectionTimeout: DEADLINE_MS,
        greetingTimeout: DEADLINE_MS,
        socketTimeout: DEADLINE_MS,
      }).sendMail({ from: { name: 'Được Mùa', address: from }, to, subject, text });
    },
  };
}
