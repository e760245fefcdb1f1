import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, radius, shadow, size, space, tones } from '@/theme';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Row } from '../layout/Flex';

import type { ReactElement, ReactNode } from 'react';
import type { ToastConfig } from 'react-native-toast-message';

const KINDS = {
  success: { icon: CircleCheck, ground: colors.night, visibilityTime: 3000 },
  error: { icon: CircleAlert, ground: tones.red.dark, visibilityTime: 5000 },
};

type ToastKind = keyof typeof KINDS;

function bubble(kind: ToastKind, text?: string): ReactNode {
  return text ? (
    <Row role="status" style={[styles.bubble, { backgroundColor: KINDS[kind].ground }]}>
      <Icon icon={KINDS[kind].icon} size="sm" color="onBrand" />
      <Text variant="smallMedium" color="onBrand" style={styles.text}>
        {text}
      </Text>
    </Row>
  ) : null;
}

const CONFIG: ToastConfig = {
  success: ({ text1 }) => bubble('success', text1),
  error: ({ text1 }) => bubble('error', text1),
};

export function showToast(text: string, kind: ToastKind = 'success'): void {
  Toast.show({ type: kind, text1: text, visibilityTime: KINDS[kind].visibilityTime });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Mounted once, after the navigator. Toasts clear the tab bar or a pinned footer. */
export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The library avoids only the iOS keyboard, and an edge-to-edge Android window doesn't shrink.
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      bottomOffset={Math.max(bottom, keyboard) + size.tabBar + space.xxl}
    />
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...shadow.floating,
    maxWidth: '90%',
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.row,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
