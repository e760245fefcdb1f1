import { appAddress, buildApp } from './appServer';
import { devLayout, startDevStack } from './devStack';
import { report, runCommand, untilInterrupted } from './lifetime';
import { printLogins } from './logins';

runCommand(async () => {
  const layout = devLayout();
  await startDevStack(layout, { debug: process.argv.includes('--debug') });
  console.log('Bundling the app. The first time takes a minute or two.');
  await buildApp(layout.ports).catch(report);
  console.log(`\nĐược Mùa is running on ${appAddress(layout.ports)}`);
  printLogins();
  await untilInterrupted();
});
