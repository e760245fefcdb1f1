import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';

import { loadLocal, setViewer } from '@/api';
import { ConfirmProvider } from '@/components/ui';
import { DeviceContext } from '@/device';
import { i18n } from '@/i18n';

import { startApi } from '../../../../test/app/startApi';
import { messageQueue } from '../services/messageQueue';

import { MessageList } from './MessageList';
import { ThreadPage } from './ThreadPage';

jest.mock('./MessageList', () => ({ MessageList: jest.fn(() => null) }));

const label = i18n.t('chat.write');
const signIn = id => setViewer({ uid: id, account: { id, termsAcceptedAt: 1 } });

async function openThread() {
  const { wrapper } = startApi();
  signIn('lan');
  render(
    <DeviceContext value={{}}>
      <ConfirmProvider>
        <ThreadPage
          thread={{
            id: 't',
            listingId: 'l',
            buyerId: 'lan',
            sellerId: 'ba',
            sellerName: 'Ba',
          }}
          history={{ rows: [{ id: 'm', fromId: 'ba', text: 'Chào', sentAt: 1 }] }}
        />
      </ConfirmProvider>
    </DeviceContext>,
    { wrapper },
  );
  await act(async () => {});
}

test.each(['android', 'ios'])(
  'the message box rides above the keyboard on %s',
  async os => {
    jest.replaceProperty(Platform, 'OS', os);
    await openThread();
    const avoiding = screen.UNSAFE_getByProps({ behavior: 'padding' });
    expect(within(avoiding).getByLabelText(label)).toBeOnTheScreen();
  },
);

test('typing draws no message again, and a double tap queues one, for its writer alone', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openThread();
  MessageList.mockClear();
  fireEvent.changeText(screen.getByLabelText(label), 'lúa ');
  expect(MessageList).not.toHaveBeenCalled();

  const send = screen.getByLabelText(i18n.t('common.send'));
  await act(async () => [fireEvent.press(send), fireEvent.press(send)]);
  expect(await loadLocal(messageQueue)).toMatchObject([{ text: 'lúa', toId: 'ba' }]);
  expect(await loadLocal(messageQueue, 'ba')).toEqual([]);
  expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  expect(dismiss).not.toHaveBeenCalled();
});
