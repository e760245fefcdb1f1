import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BusyRing, Column, Page, Text } from '@/components/ui';

import { PlantPhoto } from './PlantPhoto';

import type { DraftPhoto } from '@/api';
import type { ReactElement } from 'react';

export function WaitStep({ photo }: { photo: DraftPhoto }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <PlantPhoto photo={photo} shape="whole" />
      <Column fill role="status" style={styles.middle}>
        <BusyRing label={t('diagnosis.working')} />
        <Text variant="title">{t('diagnosis.working')}</Text>
        <Text color="inkSoft" centered>
          {t('diagnosis.workingText')}
        </Text>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
});
