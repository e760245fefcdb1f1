import { createRequire } from 'node:module';
import path from 'node:path';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import {
  appleAccounts,
  openMeteo,
  smsGateway,
  smtpMailer,
} from '../../functions/src/clients';
import { createClassifier } from '../../functions/src/diagnosis/classifier';
import { LOOPBACK, originOf } from '../ports';
import { sharedSettings } from '../sharedSettings';
import { throwawayKey } from '../standIns/apple';
import { folderBucket } from '../standIns/folderBucket';

import type { Clock, Services } from '../../functions/src/core';
import type { Ports } from '../ports';

type Stack = { ports: Ports; dataDir: string; clock: Clock };

/** The real clients pointed at one stack's stand-ins, on the default Firebase app. */
export function devServices({ ports, dataDir, clock }: Stack): Services {
  const standIns = originOf(ports.standIns);
  return {
    db: getFirestore(),
    auth: getAuth(),
    clock,
    sms: smsGateway({ url: `${standIns}/sms`, token: 'dev' }),
    mail: smtpMailer({
      host: LOOPBACK,
      port: ports.smtp,
      user: 'dev',
      password: 'dev',
      from: 'app@duocmua.example',
    }),
    classifier: createClassifier(
      path.dirname(
        createRequire(__filename).resolve('@duocmua/functions/model/card.json'),
      ),
    ),
    forecast: openMeteo({ url: `${standIns}/forecast` }),
    bucket: folderBucket(dataDir),
    apple: appleAccounts({
      url: `${standIns}/apple`,
      teamId: 'dev',
      keyId: 'dev',
      clientId: 'vn.duocmua.app',
      privateKey: throwawayKey(),
    }),
    settings: {
      ...sharedSettings(ports),
      operatorEmail: 'vanhanh@duocmua.example',
      hashKey: 'a key for local development only',
      smsDailyCap: 2000,
    },
  };
}
