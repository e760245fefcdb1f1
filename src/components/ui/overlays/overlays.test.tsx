import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { Modal } from 'react-native';

import { ConfirmProvider, useConfirm } from './ConfirmProvider';
import { OptionSheet } from './OptionSheet';

import '@/i18n/i18n';

const finishClosing = () => act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());

test.each([
  ['Xóa', true],
  ['Hủy', false],
])('pressing %s answers %s', async (name, agreed) => {
  const { result } = renderHook(useConfirm, { wrapper: ConfirmProvider });
  let answer;
  act(() => {
    answer = result.current({ title: 'Xóa bài?', confirmLabel: 'Xóa' });
  });
  fireEvent.press(screen.getByRole('button', { name }));
  finishClosing();
  expect(await answer).toBe(agreed);
});

test('on iOS an option acts only once its sheet has gone', () => {
  const onPress = jest.fn();
  const onClose = jest.fn();
  render(
    <OptionSheet
      open
      title="Ảnh"
      onClose={onClose}
      options={[{ label: 'Chụp', onPress }]}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Chụp' }));
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
  finishClosing();
  expect(onPress).toHaveBeenCalledTimes(1);
});
