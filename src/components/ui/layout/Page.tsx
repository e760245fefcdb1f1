import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { colors, space } from '@/theme';

import { Column } from './Flex';
import { Footer } from './Footer';
import { pullToRefresh } from './pullToRefresh';
import { RevealContext } from './RevealContext';
import { useBottomEdge } from './useBottomEdge';

import type { Refreshable } from './pullToRefresh';
import type { ReactElement, ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

type Props = {
  children: ReactNode;
  /** Pinned to the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Edge to edge above the content, and scrolling with it: a cover photo. */
  cover?: ReactNode;
  refresh?: Refreshable;
  gap?: keyof typeof space;
};

/** The scrolling body of a screen, below its header. */
export function Page({
  children,
  footer,
  cover,
  refresh,
  gap = 'lg',
}: Props): ReactElement {
  const { inset, tabBar } = useBottomEdge();
  const [footerHeight, setFooterHeight] = useState(0);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((view: View) => {
    if (content.current) {
      view.measureLayout(content.current, (_, y) =>
        scroller.current?.scrollTo({ y: y - space.lg }),
      );
    }
  }, []);

  return (
    <View style={styles.page}>
      <KeyboardAwareScrollView
        ref={scroller}
        // Leaves room under the focused field for its error.
        bottomOffset={footerHeight + space.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh && pullToRefresh(refresh)}
        contentContainerStyle={styles.grow}
        tabIndex={0}
      >
        <View
          ref={content}
          collapsable={false}
          style={[styles.grow, !footer && { paddingBottom: inset }]}
        >
          {cover}
          <Column gap={gap} style={styles.body}>
            <RevealContext value={reveal}>{children}</RevealContext>
          </Column>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: inset + tabBar }}>
          <Footer
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height - inset)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  grow: { flexGrow: 1 },
  body: { flexGrow: 1, padding: space.gutter, paddingBottom: space.xl },
});
