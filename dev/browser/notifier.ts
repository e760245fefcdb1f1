import type { Notifier } from '@/device';

const listeners = new Set<(data: Record<string, string>) => void>();

export const notifier: Notifier = {
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  show: async ({ id, title, body, data }) => {
    const shown = new Notification(title, {
      tag: id,
      body,
      icon: '/assets/assets/logo.png',
    });
    shown.addEventListener('click', () => {
      window.focus();
      shown.close();
      listeners.forEach(listener => listener(data));
    });
  },
  onOpen: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
