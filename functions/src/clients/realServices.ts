import path from 'node:path';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createClassifier } from '../diagnosis/classifier';

import { appleAccounts } from './appleAccounts';
import { openMeteo } from './openMeteo';
import { s3Bucket } from './s3Bucket';
import { settingsReader } from './settings';
import { smsGateway } from './smsGateway';
import { smtpMailer } from './smtpMailer';

import type { SettingValues } from './settings';
import type { Services } from '../core';
import type { App } from 'firebase-admin/app';

export function realServices(app: App, values: SettingValues): Services {
  const { text, address, email, key, count } = settingsReader(values);
  return {
    settings: {
      publicBaseUrl: address('PUBLIC_BASE_URL'),
      photoBaseUrl: address('PHOTO_BASE_URL'),
      contactEmail: email('CONTACT_EMAIL'),
      operatorEmail: email('OPERATOR_EMAIL'),
      hashKey: key('HASH_KEY'),
      smsDailyCap: count('SMS_DAILY_CAP'),
    },
    sms: smsGateway({
      url: address('SMS_GATEWAY_URL'),
      token: text('SMS_GATEWAY_TOKEN'),
    }),
    mail: smtpMailer({
      host: text('SMTP_HOST'),
      port: count('SMTP_PORT'),
      user: text('SMTP_USER'),
      password: text('SMTP_PASSWORD'),
      from: email('MAIL_FROM'),
    }),
    bucket: s3Bucket({
      url: address('S3_BUCKET_URL'),
      region: text('S3_REGION'),
      accessKeyId: text('S3_ACCESS_KEY_ID'),
      secretAccessKey: text('S3_SECRET_ACCESS_KEY'),
    }),
    apple: appleAccounts({
      url: address('APPLE_AUTH_URL'),
      teamId: text('APPLE_TEAM_ID'),
      keyId: text('APPLE_KEY_ID'),
      clientId: text('APPLE_CLIENT_ID'),
      privateKey: text('APPLE_PRIVATE_KEY'),
    }),
    forecast: openMeteo({ url: address('FORECAST_URL') }),
    // The bundle runs from lib/, beside the model's folder.
    classifier: createClassifier(path.join(__dirname, '../model')),
    clock: { now: Date.now },
    db: getFirestore(app),
    auth: getAuth(app),
  };
}
