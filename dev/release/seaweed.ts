import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { AwsClient } from 'aws4fetch';

import { LOOPBACK, originOf } from '../ports';
import { requireProgram } from '../run/checks';
import { writeJson } from '../run/emulatorConfig';
import { fail, onStop, Problem } from '../run/lifetime';

import type { Layout } from '../run/layout';

export type S3Bucket = typeof CREDENTIALS & { url: string };

const BUCKET = 'photos';
const CREDENTIALS = { accessKeyId: 'dev', secretAccessKey: 'dev', region: 'us-east-1' };
const SERVERS = ['s3', 'master', 'volume', 'filer'];
// Its eight ports lie just past those of the stack.
const PORT_OFFSET = 20;
const START_SECONDS = 120;

/** As in production: the key may do anything, and everyone else may only read a file. */
const ACCESS = {
  identities: [
    {
      name: 'functions',
      credentials: [
        { accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey },
      ],
      actions: ['Admin', 'Read', 'Write', 'List'],
    },
    { name: 'anonymous', actions: [`Read:${BUCKET}`] },
  ],
};

async function makeBucket(url: string): Promise<boolean> {
  const client = new AwsClient({ ...CREDENTIALS, service: 's3', retries: 0 });
  return client.fetch(url, { method: 'PUT' }).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** A real S3 server on loopback with one empty bucket, to run until the command stops. */
export async function startSeaweed({ ports, dir, dataDir }: Layout): Promise<S3Bucket> {
  const weed = requireProgram(['weed'], 'SeaweedFS is missing: put `weed` on the PATH.');
  const port = ports.app + PORT_OFFSET;
  const accessFile = path.join(dir, 's3.json');
  const logFile = path.join(dir, 'seaweed.log');
  const stopped = new Problem(`SeaweedFS isn't running: see ${logFile}`);
  mkdirSync(dataDir, { recursive: true });
  writeJson(accessFile, ACCESS);
  const log = openSync(logFile, 'w');
  const server = spawn(
    weed,
    [
      'server',
      `-dir=${dataDir}`,
      `-ip=${LOOPBACK}`,
      `-ip.bind=${LOOPBACK}`,
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=30',
      '-filer',
      '-s3',
      `-s3.config=${accessFile}`,
      '-s3.port.iceberg=0',
      ...SERVERS.flatMap((name, index) => [
        `-${name}.port=${port + 2 * index}`,
        `-${name}.port.grpc=${port + 2 * index + 1}`,
      ]),
    ],
    { cwd: dir, stdio: ['ignore', log, log] },
  );
  const ended = once(server, 'exit');
  ended.then(() => fail(stopped));
  // Its data is thrown away, so there is no clean stop to wait for.
  onStop(() => server.kill('SIGKILL') && ended);

  const url = `${originOf(port)}/${BUCKET}`;
  for (let waited = 0; waited < START_SECONDS; waited++) {
    await sleep(1000);
    if (await makeBucket(url)) {
      return { url, ...CREDENTIALS };
    }
  }
  throw stopped;
}
