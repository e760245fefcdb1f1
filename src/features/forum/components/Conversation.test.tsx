import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setViewer } from '@/api';
import { DeviceContext } from '@/device';
import { i18n } from '@/i18n';

import { startApi } from '../../../../test/app/startApi';

import { Conversation } from './Conversation';
import { TopicPost } from './TopicPost';

jest.mock('./TopicPost', () => ({ TopicPost: jest.fn(() => null) }));

const label = i18n.t('forum.writeReply');

async function openTopic() {
  const { wrapper } = startApi();
  setViewer({ uid: 'lan', account: null });
  render(
    <DeviceContext value={{}}>
      <Conversation
        topic={{ id: 't', status: 'visible', replyCount: 0 }}
        replies={{
          listed: { rows: [], savedAt: 1, isRefreshing: false },
          own: [],
          rows: [],
        }}
      />
    </DeviceContext>,
    { wrapper },
  );
  await act(async () => {});
}

test.each(['android', 'ios'])(
  'the reply box rides above the keyboard on %s',
  async os => {
    jest.replaceProperty(Platform, 'OS', os);
    await openTopic();
    const avoiding = screen.UNSAFE_getByProps({ behavior: 'padding' });
    expect(within(avoiding).getByLabelText(label)).toBeOnTheScreen();
  },
);

test('typing a reply does not draw the topic again', async () => {
  await openTopic();
  TopicPost.mockClear();
  fireEvent.changeText(screen.getByLabelText(label), 'lúa ');
  expect(screen.getByLabelText(label)).toHaveDisplayValue('lúa ');
  expect(TopicPost).not.toHaveBeenCalled();
});
