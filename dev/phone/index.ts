import '@/device/native/polyfills';

import { AppRegistry } from 'react-native';

import { createApp } from '@/app';
import { createPhoneDevice } from '@/device/native';

import { name } from '../../app.json';
import { localStack } from '../app/localStack';
import { unsignedIdentity } from '../app/unsignedIdentity';
import { DEFAULT_BASE_PORT } from '../ports';

import { chooseEmail } from './chooseEmail';
import { FOLDER_URL, folderMediaStore } from './folderMediaStore';

const { settings, connect } = localStack(DEFAULT_BASE_PORT);

const App = createApp({
  device: createPhoneDevice(unsignedIdentity(chooseEmail)),
  mediaStore: folderMediaStore,
  settings: { ...settings, photoBaseUrl: FOLDER_URL },
  connect,
});

AppRegistry.registerComponent(name, () => App);
