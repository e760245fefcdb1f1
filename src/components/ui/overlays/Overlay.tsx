import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { colors } from '@/theme';

import { IconButtonColor } from '../basics/IconButton';
import { RevealContext } from '../layout/RevealContext';

import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

type Props = {
  open: boolean;
  title: string;
  onClose(): void;
  onDismiss?(): void;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
};

/** Dims the screen behind a sheet or a dialog. A tap outside, or Back, closes it. */
export function Overlay({
  open,
  title,
  onClose,
  onDismiss,
  children,
  style,
}: Props): ReactElement {
  return (
    <Modal
      visible={open}
      aria-label={title}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.layer, style]} onAccessibilityEscape={onClose}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
          />
          {/* Context reaches into a modal from the header or page that opened it. */}
          <IconButtonColor value="inkSoft">
            <RevealContext value={null}>{children}</RevealContext>
          </IconButtonColor>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  layer: { flex: 1 },
});
