import { LOOPBACK } from '../../../dev/ports';
import { appAddress } from '../../../dev/run/appServer';
import { requireChromium } from '../../../dev/run/checks';
import { ports } from '../stack';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

export const phoneOptions: BrowserContextOptions = {
  baseURL: appAddress(ports),
  viewport: { width: 360, height: 640 },
  locale: 'vi-VN',
  timezoneId: 'Asia/Ho_Chi_Minh',
  // A page restarted offline doesn't come from loopback, so it must be allowed to reach it.
  permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
};

export function browserOptions(moreArgs: string[] = []): LaunchOptions {
  return {
    executablePath: requireChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE ${LOOPBACK}`,
      '--no-proxy-server',
      ...moreArgs,
    ],
  };
}
