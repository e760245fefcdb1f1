import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { FaultLine, Note, Row, Text } from '@/components/ui';
import { useDevice } from '@/device';
import { colors } from '@/theme';

import type { PhotoPicker } from '../hooks/usePhotoPicker';
import type { ReactElement } from 'react';

/** What the picker has to say: that it is working, or why a photo or the camera is missing. */
export function PickerRemarks({ picker }: { picker: PhotoPicker }): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  return (
    <>
      {picker.isBusy && (
        <Row role="status">
          <ActivityIndicator aria-hidden color={colors.brand} />
          <Text variant="small" color="inkSoft">
            {t('photos.preparing')}
          </Text>
        </Row>
      )}
      <FaultLine fault={picker.fault} />
      {picker.isCameraRefused && (
        <Note
          tone="blue"
          icon={CameraOff}
          text={t('photos.cameraRefused')}
          action={
            openSettings
              ? { label: t('photos.allowCamera'), onPress: openSettings }
              : undefined
          }
        />
      )}
    </>
  );
}
