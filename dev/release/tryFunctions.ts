import { rmSync } from 'node:fs';

import { DEFAULT_BASE_PORT } from '../ports';
import { requireEmulatorTools, requireFreePorts } from '../run/checks';
import { startEmulators } from '../run/emulators';
import { requireFunctions } from '../run/functionsClient';
import { layoutOf } from '../run/layout';
import { onStop, runCommand } from '../run/lifetime';
import { startStandIns } from '../standIns';

import { connectClient } from './client';
import { installAlone } from './installAlone';
import { localSettings } from './localSettings';
import { startSeaweed } from './seaweed';
import { STEPS } from './steps';

runCommand(async () => {
  const layout = layoutOf('test', DEFAULT_BASE_PORT + 400);
  const { ports, dataDir } = layout;
  requireEmulatorTools();
  await requireFreePorts(ports);
  rmSync(layout.dir, { recursive: true, force: true });

  const settings = localSettings(layout, await startSeaweed(layout));
  const configFile = installAlone(ports, settings);
  onStop((await startStandIns({ ports, dataDir, log: () => {} })).close);
  await startEmulators({ ...layout, configFile });
  await requireFunctions(layout);

  const client = connectClient(ports);
  for (const [name, step] of Object.entries(STEPS)) {
    await step({ ...client, layout, settings });
    console.log(`✓ A farmer ${name}`);
  }
});
