import { readSettings } from './readSettings';
import file from './settings.json';

const FILLED = {
  FIREBASE_PROJECT_ID: 'duoc-mua',
  FIREBASE_API_KEY: 'key',
  PHOTO_BASE_URL: 'https://anh.example/',
  PUBLIC_BASE_URL: 'https://duocmua.example',
  CONTACT_EMAIL: 'hotro@duocmua.example',
  GOOGLE_WEB_CLIENT_ID: 'web',
  GOOGLE_IOS_CLIENT_ID: 'ios',
};

test('filled settings reach the app', () => {
  expect(readSettings(FILLED)).toMatchObject({
    settings: {
      firebase: { projectId: 'duoc-mua', apiKey: 'key' },
      photoBaseUrl: 'https://anh.example',
    },
    googleClients: { webClientId: 'web', iosClientId: 'ios' },
  });
});

test.each(Object.keys(file))('a blank %s stops the start by name', name => {
  expect(() => readSettings({ ...FILLED, [name]: '' })).toThrow(`${name} is missing`);
});

test.each(['PHOTO_BASE_URL', 'PUBLIC_BASE_URL'])('%s must be HTTPS', name => {
  expect(() => readSettings({ ...FILLED, [name]: 'http://anh.example' })).toThrow(name);
});
