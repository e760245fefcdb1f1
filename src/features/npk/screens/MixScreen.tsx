import { formatMoment } from '@duocmua/domain/dates';
import { mixOf } from '@duocmua/domain/npk';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useRead } from '@/api';
import { Button, Column, IconButton, Loaded, Page, Text } from '@/components/ui';
import { StackHeader, useDeletion, useToastAction } from '@/features/shell';

import { MixResult } from '../components/MixResult';
import { useMixWords } from '../hooks/useMixWords';
import { deleteMix, savedMix } from '../services/mixes';
import { reopenMix } from '../services/workbench';

import type { ScreenProps } from '@/types/routes';
import type { SavedMix } from '@duocmua/domain/npk';
import type { ReactElement } from 'react';

export function MixScreen({ navigation, route }: ScreenProps<'Mix'>): ReactElement {
  const { t } = useTranslation();
  const words = useMixWords();
  const { mixId } = route.params;
  const read = useRead(savedMix, mixId);
  const deletion = useDeletion({ title: t('npk.deleteTitle') }, async () => {
    await deleteMix(mixId);
    navigation.goBack();
  });
  const reopen = useToastAction(async (saved: SavedMix) => {
    await reopenMix(mixOf(saved));
    navigation.push('Npk');
  });

  return (
    <>
      <StackHeader
        title={t('npk.savedMix')}
        actions={
          read.data && (
            <IconButton
              icon={Trash}
              label={t('common.delete')}
              busy={deletion.isBusy}
              onPress={() => deletion.run()}
            />
          )
        }
      />
      <Loaded state={read}>
        {saved => (
          <Page
            gap="md"
            footer={<Button label={t('npk.reopen')} onPress={() => reopen.run(saved)} />}
          >
            <Column gap="none">
              <Text heading variant="title">
                {words.title(mixOf(saved))}
              </Text>
              <Text variant="small" color="inkSoft">
                {t('npk.savedAt', { time: formatMoment(saved.createdAt) })}
              </Text>
            </Column>
            <MixResult mix={mixOf(saved)} />
          </Page>
        )}
      </Loaded>
    </>
  );
}
