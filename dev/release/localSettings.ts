import { deployedName } from '@duocmua/domain/calls';

import { LOOPBACK, originOf } from '../ports';
import { functionAddress } from '../run/functionsClient';
import { throwawayKey } from '../standIns/apple';

import type { S3Bucket } from './seaweed';
import type { SettingValues } from '../../functions/src/clients/settings';
import type { Layout } from '../run/layout';

export function standInAddress({ ports }: Layout, name: string): string {
  return `${originOf(ports.standIns)}/${name}`;
}

/** What an operator would fill in, with every address on this machine. */
export function localSettings(layout: Layout, bucket: S3Bucket): Required<SettingValues> {
  return {
    PUBLIC_BASE_URL: functionAddress(layout, deployedName('pages')),
    PHOTO_BASE_URL: bucket.url,
    CONTACT_EMAIL: 'hotro@duocmua.example',
    OPERATOR_EMAIL: 'vanhanh@duocmua.example',
    HASH_KEY: 'a key for trying the release only',
    SMS_GATEWAY_URL: standInAddress(layout, 'sms'),
    SMS_GATEWAY_TOKEN: 'dev',
    SMS_DAILY_CAP: '10',
    SMTP_HOST: LOOPBACK,
    SMTP_PORT: String(layout.ports.smtp),
    SMTP_USER: 'dev',
    SMTP_PASSWORD: 'dev',
    MAIL_FROM: 'app@duocmua.example',
    S3_BUCKET_URL: bucket.url,
    S3_REGION: bucket.region,
    S3_ACCESS_KEY_ID: bucket.accessKeyId,
    S3_SECRET_ACCESS_KEY: bucket.secretAccessKey,
    APPLE_AUTH_URL: standInAddress(layout, 'apple'),
    APPLE_TEAM_ID: 'dev',
    APPLE_KEY_ID: 'dev',
    APPLE_CLIENT_ID: 'vn.duocmua.app',
    APPLE_PRIVATE_KEY: throwawayKey(),
    FORECAST_URL: standInAddress(layout, 'forecast'),
  };
}
