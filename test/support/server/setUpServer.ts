import { connectAdmin } from '../../../dev/admin';
import { devServices } from '../../../dev/functions/services';
import { fromSnapshot } from '../../../functions/src/core';
import { createFunctions } from '../../../functions/src/createFunctions';
import { FEATURES } from '../../../functions/src/features';
import { makeMember } from '../members';
import { emptyProject, newProject } from '../projects';
import { layout, ports } from '../stack';

import { refusalOf, runCallable } from './calls';
import { applyWrite, eventOf } from './events';
import { testGuards } from './guards';
import { memoryBucket, outbox, settableClock } from './memoryServices';
import { requestPage } from './pages';

import type { CallArguments } from './calls';
import type { Write } from './events';
import type { Guards } from './guards';
import type { Feature, Services, Settings } from '../../../functions/src/core';
import type { MemberOptions } from '../members';
import type { DocumentData } from 'firebase-admin/firestore';

type Overrides = Partial<Omit<Services, 'settings'>> & { settings?: Partial<Settings> };

function named(all: Record<string, unknown>, name: string): any {
  if (!(name in all)) {
    throw new Error(`"${name}" is none of ${Object.keys(all).join(', ')}`);
  }
  return all[name];
}

/** Runs the functions in this process, where calls really overlap. Each test starts empty. */
export function setUpServer(overrides: Overrides = {}, moreFeatures: Feature[] = []) {
  const projectId = newProject();
  const admin = connectAdmin(ports, projectId);
  const { db } = admin;
  const clock = settableClock();
  const sms = outbox<{ to: string; text: string }>();
  const mail = outbox<{ to: string; subject: string; text: string }>();
  const bucket = memoryBucket();
  const local = devServices({ ports, dataDir: layout.dataDir, clock });
  const settings = { ...local.settings, ...overrides.settings };
  const services = { ...local, clock, sms, mail, bucket, ...overrides, settings };

  const features = [...FEATURES, ...moreFeatures];
  const triggers = Object.assign({}, ...features.map(feature => feature.triggers));
  const { functions, jobs } = createFunctions(() => services, features);

  afterEach(async () => {
    jest.restoreAllMocks();
    clock.set(Date.now());
    sms.sent.length = 0;
    mail.sent.length = 0;
    bucket.files.clear();
    await emptyProject(projectId);
  });
  afterAll(admin.close);

  const server = {
    ...services,
    /** What the functions are given, for calling their parts directly. */
    services,
    call: (name: string, ...call: CallArguments) =>
      runCallable(named(functions, name), ...call),
    refusal: (name: string, ...call: CallArguments) =>
      refusalOf(server.call(name, ...call)),
    /** No trigger fires by itself: `fire` takes what `write` answers, as often and as late as a test likes. */
    write: (path: string, fields: DocumentData | null) => applyWrite(db, path, fields),
    fire: (name: string, write: Write): Promise<void> =>
      named(functions, name).run(eventOf(db, named(triggers, name).document, write)),
    runJob: (name: string): Promise<void> => named(jobs, name)(),
    page: (path: string, init?: RequestInit) =>
      requestPage(named(functions, 'pages'), path, init),
    /** A document with its id and its times in ms, or null. */
    read: async (path: string) => fromSnapshot<DocumentData>(await db.doc(path).get()),
    list: async (collection: string) =>
      (await db.collection(collection).get()).docs.map(fromSnapshot<DocumentData>),
    makeMember: (options?: MemberOptions) => makeMember(admin, options),
    testGuards: (name: string, guards: Guards): void => testGuards(server, name, guards),
  };
  return server;
}
