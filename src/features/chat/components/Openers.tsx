import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { newId } from '@/api';
import { Button, Note, Text } from '@/components/ui';
import { enqueue } from '@/features/outbox';
import { space } from '@/theme';

import { messageQueue } from '../services/messageQueue';

import type { Address } from '../services/messageQueue';
import type { ReactElement } from 'react';

const OPENERS = ['available', 'price', 'delivery'] as const;

/** An empty thread offers the usual first questions, for those who type slowly. */
export function Openers({ address }: { address: Address }): ReactElement {
  const { t } = useTranslation();
  // One id for all, so that a double tap sends one message.
  const [id] = useState(newId);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <Note icon={ShieldCheck} text={t('chat.caution')} />
      <Text centered color="inkSoft">
        {t('chat.start')}
      </Text>
      {OPENERS.map(key => t(`chat.opener.${key}`)).map(text => (
        <Button
          key={text}
          variant="outlined"
          label={text}
          onPress={() => enqueue(messageQueue, { ...address, id, text })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { gap: space.md, padding: space.gutter } });
