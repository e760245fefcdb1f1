import '@/device/native/polyfills';

import { AppRegistry } from 'react-native';

import { createApp } from '@/app';
import { createIdentity, createPhoneDevice } from '@/device/native';

import { name } from './app.json';
import { hostedMediaStore } from './deploy/app/hostedMediaStore';
import { readSettings } from './deploy/app/readSettings';
import values from './deploy/app/settings.json';

const { settings, googleClients } = readSettings(values);

const App = createApp({
  device: createPhoneDevice(createIdentity(googleClients)),
  mediaStore: hostedMediaStore,
  settings,
});

AppRegistry.registerComponent(name, () => App);
