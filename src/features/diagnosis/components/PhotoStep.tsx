import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Gallery from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  MenuRow,
  Page,
  Row,
  RowGroup,
  SectionTitle,
  Text,
} from '@/components/ui';
import { GuideRow } from '@/features/pests';
import { PickerRemarks } from '@/features/photos';
import { useAppNavigation } from '@/features/shell';

import { useUnsavedResults } from '../hooks/useResult';

import { DiagnosisRow } from './DiagnosisRow';
import { ShootingTips } from './ShootingTips';

import type { PhotoPicker } from '@/features/photos';
import type { ReactElement } from 'react';

export function PhotoStep({ picker }: { picker: PhotoPicker }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unsaved = useUnsavedResults() ?? [];
  return (
    <Page
      footer={
        <>
          <PickerRemarks picker={picker} />
          <Row>
            <Button
              icon={Gallery}
              label={t('photos.choose')}
              variant="outlined"
              disabled={picker.isBusy}
              fill
              onPress={picker.choosePhotos}
            />
            <Button
              icon={Camera}
              label={t('photos.take')}
              disabled={picker.isBusy}
              fill
              onPress={picker.takePhoto}
            />
          </Row>
        </>
      }
    >
      <Column gap="xs">
        <Text heading variant="headline">
          {t('diagnosis.intro')}
        </Text>
        <Text color="inkSoft">{t('diagnosis.introText')}</Text>
      </Column>
      <ShootingTips />
      <RowGroup>
        <MenuRow
          icon={Clock}
          label={t('diagnosis.history.title')}
          onPress={() =>
            navigation.navigate('DiagnosisHistory', undefined, { pop: true })
          }
        />
        <GuideRow />
      </RowGroup>
      {unsaved.length > 0 && (
        <Column>
          <SectionTitle title={t('diagnosis.unsaved')} />
          {unsaved.map(result => (
            <DiagnosisRow key={result.diagnosis.id} {...result} />
          ))}
        </Column>
      )}
    </Page>
  );
}
