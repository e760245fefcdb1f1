import { AppRegistry } from 'react-native';

import { createApp } from '@/app';

import { name } from '../../app.json';
import { hostedMediaStore } from '../../deploy/app/hostedMediaStore';
import { localStack } from '../app/localStack';

import { browserDevice } from './device';
import { fitWindowToFrame } from './page';

fitWindowToFrame();

const App = createApp({
  device: browserDevice,
  mediaStore: hostedMediaStore,
  ...localStack(Number(window.location.port)),
});

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
