import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, size, space } from '@/theme';

import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { Row } from '../layout/Flex';

import { Overlay } from './Overlay';

import type { ReactElement, ReactNode } from 'react';

export type SheetControl = { open: boolean; title: string; onClose(): void };

type Props = SheetControl & {
  children: ReactNode;
  footer?: ReactNode;
  /** Keeps its full height, so that a search field stays put as results come and go. */
  tall?: boolean;
  onDismiss?(): void;
};

export function Sheet({ children, footer, tall, ...overlay }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay {...overlay} style={[styles.place, { paddingTop: top + size.header }]}>
      <View style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}>
        <Row style={styles.top}>
          <Text heading variant="title" fill>
            {overlay.title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={overlay.onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
          tabIndex={0}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  tall: { flexGrow: 1 },
  top: { paddingTop: space.sm, paddingLeft: space.gutter, paddingRight: space.xs },
  body: { gap: space.lg, padding: space.gutter, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.gutter, paddingTop: space.xs },
});
