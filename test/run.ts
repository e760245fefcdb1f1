import { buildApp } from '../dev/run/appServer';
import { requireChromium } from '../dev/run/checks';
import { refreshFunctions } from '../dev/run/functionsBuild';
import { Problem, report, runCommand } from '../dev/run/lifetime';
import { startStack } from '../dev/run/stack';
import { runTool } from '../dev/run/tool';

import { watchQueries } from './support/indexes/check';
import { isKept, keepStack, reseedKeptStack } from './support/run/keptStack';
import { readPlan } from './support/run/plan';
import { layout, ports } from './support/stack';

import type { Plan } from './support/run/plan';

async function runServerTests({ serverTests, title }: Plan): Promise<void> {
  if (serverTests.length > 0) {
    await runTool('jest', [
      '--selectProjects=emulated',
      serverTests.length > 4 ? '--maxWorkers=2' : '--runInBand',
      ...(title ? [`--testNamePattern=${title}`] : []),
      '--runTestsByPath',
      ...serverTests,
    ]);
  }
}

async function runFlows({ flows, title }: Plan): Promise<void> {
  if (flows.length > 0) {
    await buildApp(ports);
    const only = title ? [`--grep=${title}`, '--pass-with-no-tests'] : [];
    await runTool('playwright', ['test', ...only, ...flows]);
  }
}

runCommand(async () => {
  const plan = readPlan(process.argv.slice(2));
  if (plan.keep) {
    return keepStack(plan.empty ? 0 : 1);
  }
  if (plan.reseed) {
    return reseedKeptStack();
  }
  const hasFlows = plan.flows.length > 0;
  if (hasFlows) {
    requireChromium();
  }
  if (!isKept()) {
    await startStack(layout, {
      bundler: { watch: false, onDemand: !hasFlows },
      scale: hasFlows && !plan.empty ? 1 : 0,
    });
  } else if (hasFlows) {
    await refreshFunctions(layout);
  }

  const checkIndexes = await watchQueries();
  let failures = 0;
  // Every stage runs, so that one run shows all that is wrong.
  for (const stage of [runServerTests, runFlows, () => checkIndexes(plan.isPartial)]) {
    await stage(plan).catch(error => {
      failures += 1;
      report(error);
    });
  }
  if (failures > 0) {
    throw new Problem('The tests on the emulators failed.');
  }
});
