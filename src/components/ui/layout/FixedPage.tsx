import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { colors } from '@/theme';

import { Column } from './Flex';
import { Footer } from './Footer';
import { useBottomEdge } from './useBottomEdge';

import type { ReactElement, ReactNode } from 'react';

type Props = { children: ReactNode; footer?: ReactNode };

/** A body for content that scrolls by itself, such as a list. The keyboard shortens it. */
export function FixedPage({ children, footer }: Props): ReactElement {
  const { inset } = useBottomEdge();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-inset}
      style={styles.page}
    >
      <Column gap="none" fill>
        {children}
      </Column>
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
