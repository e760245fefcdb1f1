import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { ToastHost } from './ToastHost';

function offsetWith(keyboard) {
  useKeyboardState.mockImplementation(select => select(keyboard));
  render(<ToastHost />);
  return screen.UNSAFE_getByType(Toast).props.bottomOffset;
}

test('a toast rises by the height of an open keyboard', () => {
  const closed = offsetWith({ isVisible: false, height: 280 });
  expect(offsetWith({ isVisible: true, height: 280 })).toBe(closed + 280);
});
