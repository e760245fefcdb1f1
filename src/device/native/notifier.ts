import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { colors } from '@/theme';

import type { LocalNotification, Notifier } from '../ports';
import type { Event, Notification } from '@notifee/react-native';

type Data = LocalNotification['data'];

// Android reads a notification's text as HTML, and users write some of ours.
function asText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

export function createNotifier(): Notifier {
  const listeners = new Set<(data: Data) => void>();
  // The tap that starts the app can arrive both as an event and as the initial notification.
  const opened = new Set<string | undefined>();
  // On iOS it arrives only as an event, before anyone listens.
  let unheard: Notification | undefined;

  function open(notification: Notification | undefined): void {
    unheard = listeners.size === 0 ? notification : undefined;
    if (notification && !unheard && !opened.has(notification.id)) {
      opened.add(notification.id);
      listeners.forEach(listener => listener((notification.data ?? {}) as Data));
    }
  }

  async function hear({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      open(detail.notification);
    }
  }

  notifee.onForegroundEvent(hear);
  notifee.onBackgroundEvent(hear);

  return {
    requestPermission: async () =>
      (await notifee.requestPermission()).authorizationStatus >=
      AuthorizationStatus.AUTHORIZED,
    show: async ({ id, title, body, channelName, data }) => {
      opened.delete(id);
      // Making the channel again renames it, so it follows the app's language.
      const channelId = await notifee.createChannel({
        id: 'notices',
        name: channelName,
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        id,
        title: asText(title),
        body: asText(body),
        data,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: colors.brand,
          pressAction: { id: 'default' },
        },
      });
    },
    onOpen: listener => {
      listeners.add(listener);
      notifee
        .getInitialNotification()
        .then(initial => open(unheard ?? initial?.notification));
      return () => listeners.delete(listener);
    },
  };
}
