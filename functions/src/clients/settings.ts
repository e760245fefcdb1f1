import { requireAddress, requireSetting } from '@duocmua/domain/settings';

export const SETTING_NAMES = [
  'PUBLIC_BASE_URL',
  'PHOTO_BASE_URL',
  'CONTACT_EMAIL',
  'OPERATOR_EMAIL',
  'SMS_GATEWAY_URL',
  'SMS_DAILY_CAP',
  'SMTP_HOST',
  'SMTP_PORT',
  'SMTP_USER',
  'MAIL_FROM',
  'S3_BUCKET_URL',
  'S3_REGION',
  'S3_ACCESS_KEY_ID',
  'APPLE_AUTH_URL',
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_CLIENT_ID',
  'FORECAST_URL',
] as const;

export const SECRET_NAMES = [
  'HASH_KEY',
  'SMS_GATEWAY_TOKEN',
  'SMTP_PASSWORD',
  'S3_SECRET_ACCESS_KEY',
  'APPLE_PRIVATE_KEY',
] as const;

type Name = (typeof SETTING_NAMES | typeof SECRET_NAMES)[number];

export type SettingValues = Partial<Record<Name, string>>;

/** Each throws an error that names the setting when it is missing or malformed. */
type SettingsReader = Record<
  'text' | 'address' | 'email' | 'key',
  (name: Name) => string
> & {
  count(name: Name): number;
};

export function settingsReader(values: SettingValues): SettingsReader {
  function matching(name: Name, pattern: RegExp, shape: string): string {
    const value = requireSetting(name, values[name]);
    if (!pattern.test(value)) {
      throw new Error(`The setting ${name} must be ${shape}`);
    }
    return value;
  }
  return {
    text: name => requireSetting(name, values[name]),
    address: name => requireAddress(name, values[name]),
    email: name => matching(name, /^[^\s@<>]+@[^\s@<>]+$/, 'one e-mail address'),
    key: name => matching(name, /^.{32,}$/s, 'at least 32 characters long'),
    count: name => Number(matching(name, /^\d+$/, 'a whole number')),
  };
}
