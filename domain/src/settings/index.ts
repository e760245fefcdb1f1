// Patterns, because the URL class on phones accepts any text.
const PORT_AND_PATH = String.raw`(:\d{1,5})?(/[^\s?#\\]*)?$`;
const HTTPS = new RegExp(
  String.raw`^https://[a-z\d]([a-z\d.-]*[a-z\d])?${PORT_AND_PATH}`,
  'i',
);
const LOOPBACK = new RegExp(
  String.raw`^https?://(localhost|127\.0\.0\.1|\[::1\])${PORT_AND_PATH}`,
  'i',
);

export function requireSetting(name: string, value: string | null | undefined): string {
  const text = value?.trim();
  if (!text) {
    throw new Error(`The setting ${name} is missing`);
  }
  return text;
}

/** Answers the address without a trailing slash. */
export function requireAddress(name: string, value: string | null | undefined): string {
  const address = requireSetting(name, value).replace(/\/+$/, '');
  if (!HTTPS.test(address) && !LOOPBACK.test(address)) {
    throw new Error(
      `The setting ${name} must be an https:// address with no query or password`,
    );
  }
  return address;
}
