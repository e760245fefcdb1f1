import notifee from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('@notifee/react-native', () => ({
  EventType: { DISMISSED: 0, PRESS: 1 },
  AndroidImportance: { HIGH: 4 },
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
  getInitialNotification: jest.fn(),
  createChannel: async ({ id }) => id,
  displayNotification: jest.fn(),
}));

test('the tap that starts the app is reported once, and a dismissal never', async () => {
  const notification = { id: 'n1', data: { topic: 't1' } };
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const listener = jest.fn();
  createNotifier().onOpen(listener);

  const [hear] = notifee.onBackgroundEvent.mock.lastCall;
  await hear({ type: 1, detail: { notification } });
  await hear({ type: 0, detail: { notification: { id: 'n2' } } });
  expect(listener.mock.calls).toEqual([[{ topic: 't1' }]]);
});

test('a tap that comes before anyone listens is reported when someone does', async () => {
  notifee.getInitialNotification.mockResolvedValue(null);
  const notifier = createNotifier();
  const [hear] = notifee.onForegroundEvent.mock.lastCall;
  await hear({ type: 1, detail: { notification: { id: 'n1', data: { topic: 't1' } } } });

  const listener = jest.fn();
  notifier.onOpen(listener);
  await new Promise(resolve => setTimeout(resolve));
  expect(listener.mock.calls).toEqual([[{ topic: 't1' }]]);
});

test('a user’s words stay text in an Android notification', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createNotifier().show({
    id: 'n1',
    title: 'N&P',
    body: 'pH <b>5',
    channelName: 'Thông báo',
    data: {},
  });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'N&amp;P',
    body: 'pH &lt;b>5',
    android: { channelId: 'notices' },
  });
});
