import { requireAddress, requireSetting } from '.';

test.each([undefined, null, '', '  '])('a setting of %p is named as missing', value => {
  expect(() => requireSetting('SMS_KEY', value)).toThrow(
    'The setting SMS_KEY is missing',
  );
  expect(() => requireAddress('SMS_URL', value)).toThrow(
    'The setting SMS_URL is missing',
  );
});

test.each([
  [' https://anh.example.vn/photos/ ', 'https://anh.example.vn/photos'],
  ['https://example.vn:8443', 'https://example.vn:8443'],
  ['http://127.0.0.1:8094/photos', 'http://127.0.0.1:8094/photos'],
  ['http://localhost/', 'http://localhost'],
  ['http://[::1]:80', 'http://[::1]:80'],
])('accepts the address %p', (value, expected) => {
  expect(requireAddress('URL', value)).toBe(expected);
});

test.each([
  'http://example.vn',
  'http://127.0.0.1.example.vn',
  'http://localhost@example.vn',
  'https://user:secret@example.vn',
  'https://example.vn/?key=1',
  'https://',
  'example.vn',
])('refuses the address %p by name', value => {
  expect(() => requireAddress('PHOTO_URL', value)).toThrow(
    'PHOTO_URL must be an https://',
  );
});
