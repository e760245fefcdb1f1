import { PHOTO_LIMITS } from '@duocmua/domain/photos';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Button, Column, FieldFrame, Row, useChosenField } from '@/components/ui';
import {
  DraftImage,
  PhotoSourceSheet,
  PickerRemarks,
  usePhotoPicker,
} from '@/features/photos';
import { radius, size } from '@/theme';

import type { ProfileControl, ProfileInput, ProfileOutput } from '../../services/profile';
import type { DraftPhoto } from '@/api';
import type { ReactElement } from 'react';

export function AvatarField({ control }: { control: ProfileControl }): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { value, onChange } = useChosenField<DraftPhoto[], ProfileInput, ProfileOutput>({
    control,
    name: 'avatar',
  });
  const picker = usePhotoPicker(onChange, 1, PHOTO_LIMITS.avatarSide);
  const photo = value?.[0];
  const label = t('account.profile.avatar');
  return (
    <Column gap="sm">
      <Row gap="lg">
        {photo ? (
          <DraftImage photo={photo} label={label} style={styles.photo} />
        ) : (
          <Avatar name={null} size="xl" />
        )}
        <FieldFrame fill label={label} optional>
          <Row wrap>
            <Button
              small
              variant="outlined"
              icon={Camera}
              label={t(photo ? 'account.profile.changeAvatar' : 'photos.add')}
              onPress={() => setIsChoosing(true)}
            />
            {photo && (
              <Button
                small
                variant="dangerLink"
                label={t('account.profile.removeAvatar')}
                onPress={() => onChange([])}
              />
            )}
          </Row>
        </FieldFrame>
      </Row>
      <PickerRemarks picker={picker} />
      <PhotoSourceSheet
        picker={picker}
        open={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: size.avatar.xl, height: size.avatar.xl, borderRadius: radius.round },
});
