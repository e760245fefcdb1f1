import { expect } from '@playwright/test';

import { originOf } from '../../../dev/ports';
import { runJobs } from '../../../dev/run/functionsClient';
import { layout, ports } from '../stack';

import type { SentSms } from '../../../dev/standIns/sms';

async function listOf<T>(route: string): Promise<T[]> {
  return (await fetch(`${originOf(ports.standIns)}${route}`)).json();
}

/** Waits for the `count`th code sent to a number, given in international form. */
export async function smsCode(phone: string, count = 1): Promise<string> {
  const read = async () =>
    (await listOf<SentSms>('/sms')).filter(({ to }) => to === phone)[count - 1]?.code;
  await expect.poll(read, `SMS ${count} to ${phone}`).toBeDefined();
  return (await read())!;
}

export function revokedAtApple(): Promise<string[]> {
  return listOf('/apple');
}

export function runJob(name: string): Promise<void> {
  return runJobs(layout, name);
}
