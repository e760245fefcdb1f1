import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadow, space } from '@/theme';

import { Button } from '../basics/Button';
import { Text } from '../basics/Text';
import { Column } from '../layout/Flex';

import { Overlay } from './Overlay';

import type { ReactElement } from 'react';

export type ConfirmRequest = {
  title: string;
  text?: string;
  /** The verb itself, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

type Props = ConfirmRequest & {
  open: boolean;
  onAnswer(agreed: boolean): void;
  onDismiss(): void;
};

export function ConfirmDialog({
  text,
  confirmLabel,
  cancelLabel,
  danger,
  onAnswer,
  ...overlay
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay {...overlay} onClose={() => onAnswer(false)} style={styles.place}>
      <Column gap="sm" style={styles.dialog}>
        <Text heading variant="title">
          {overlay.title}
        </Text>
        {text ? <Text color="inkSoft">{text}</Text> : null}
        <View style={styles.answers}>
          <Button
            variant="outlined"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
            style={styles.answer}
          />
          <Button
            variant={danger ? 'danger' : 'filled'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
            style={styles.answer}
          />
        </View>
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    ...shadow.floating,
    width: '100%',
    maxWidth: 400,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  // Side by side while the labels fit; otherwise stacked, with the verb on top.
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: space.sm,
    marginTop: space.lg,
  },
  answer: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
