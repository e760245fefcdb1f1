import { rmSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { connectAdmin } from '../../dev/admin';
import { buildApp } from '../../dev/run/appServer';
import { ROOT } from '../../dev/run/layout';
import { onStop, Problem, runCommand } from '../../dev/run/lifetime';
import { startStack } from '../../dev/run/stack';
import { browserOptions } from '../support/flows/browser';
import { newPhone } from '../support/flows/phone';
import { makeMember } from '../support/members';
import { isKept } from '../support/run/keptStack';
import { findSamples } from '../support/screens';
import { layout, ports } from '../support/stack';

import { openAlbum } from './album';
import { readFilter } from './filter';
import { walk } from './walk';

const FOLDER = path.join(ROOT, 'screenshots');

runCommand(async () => {
  const { scenes, states, looks } = readFilter(process.argv.slice(2));
  const options = browserOptions();
  if (!isKept()) {
    await startStack(layout, { bundler: { watch: false, onDemand: false }, scale: 1 });
  }
  await buildApp(ports);
  const admin = connectAdmin(ports);
  const browser = await chromium.launch(options);
  onStop(() => Promise.all([browser.close(), admin.close()]));

  rmSync(FOLDER, { recursive: true, force: true });
  const album = openAlbum(FOLDER);
  const { people: logins, fill } = await findSamples(admin);
  const newcomer = await makeMember(admin, { termsAcceptedAt: null });
  const invited = await makeMember(admin, {
    termsAcceptedAt: null,
    referredBy: newcomer.id,
  });
  const people = { ...logins, newcomer, invited };
  const flaws = new Set<string>();
  const onFlaw = (flaw: string): void => {
    flaws.add(flaw);
  };

  for (const state of states) {
    console.log(`Walking the ${state.name} screens…`);
    await Promise.all(
      Object.entries(people).map(async ([viewer, as]) => {
        const own = scenes.filter(scene => scene.as === viewer && state.covers(scene));
        if (own.length > 0) {
          const phone = await newPhone(browser, admin, { as }, onFlaw);
          await walk(phone, { scenes: own, state, looks, fill, album, onFlaw });
          await phone.close();
        }
      }),
    );
  }
  const count = await album.printSheets(scenes.map(({ name }) => name));
  console.log(`${count} pictures and their contact sheets are in screenshots/.`);
  if (flaws.size > 0) {
    throw new Problem([...flaws].join('\n'));
  }
});
