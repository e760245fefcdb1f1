import { COVERED_CROPS } from '@duocmua/domain/pests';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, CropField, Note, Page, Row } from '@/components/ui';
import { PhotoSourceSheet, PickerRemarks } from '@/features/photos';
import { useMember } from '@/features/session';
import { useFailureText } from '@/i18n';

import { PlantPhoto } from './PlantPhoto';

import type { DiagnoseForm } from '../hooks/useDiagnoseForm';
import type { DraftPhoto } from '@/api';
import type { PhotoPicker } from '@/features/photos';
import type { ReactElement } from 'react';

type Props = { draft: DiagnoseForm; photo: DraftPhoto; picker: PhotoPicker };

export function CropStep({ draft, photo, picker }: Props): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const { crops } = useMember();
  const [isChanging, setIsChanging] = useState(false);
  const { control } = draft.form;
  const crop = useWatch({ control, name: 'crop' });
  return (
    <Page
      gap="sm"
      footer={
        <>
          {crop && draft.failure && (
            <Note
              tone="red"
              title={failureText(draft.failure)}
              text={t('diagnosis.photoKept')}
            />
          )}
          {crop && !draft.failure && !COVERED_CROPS.some(covered => covered === crop) && (
            <Note tone="blue" text={t('diagnosis.notCovered')} />
          )}
          <Button
            label={t('diagnosis.run')}
            disabled={picker.isBusy}
            onPress={draft.submit}
          />
        </>
      }
    >
      <Column gap="none">
        <PlantPhoto photo={photo} shape="whole" />
        <Row>
          <Button
            icon={Camera}
            label={t('diagnosis.changePhoto')}
            variant="link"
            fill
            onPress={() => setIsChanging(true)}
          />
          <Button
            icon={X}
            label={t('diagnosis.dropPhoto')}
            variant="link"
            fill
            onPress={draft.discard}
          />
        </Row>
        <PickerRemarks picker={picker} />
      </Column>
      <CropField
        control={control}
        name="crop"
        label={t('diagnosis.whichCrop')}
        first={crops}
      />
      <PhotoSourceSheet
        picker={picker}
        open={isChanging}
        onClose={() => setIsChanging(false)}
      />
    </Page>
  );
}
