import { ACCOUNT_LIMITS } from '@duocmua/domain/accounts';
import { useTranslation } from 'react-i18next';

import { CropField, InputField, PlaceField } from '@/components/ui';

import { AvatarField } from './AvatarField';

import type { ProfileControl } from '../../services/profile';
import type { ReactElement } from 'react';

export function ProfileFields({ control }: { control: ProfileControl }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <InputField
        control={control}
        name="displayName"
        label={t('account.profile.name')}
        hint={t('account.profile.nameHint')}
        placeholder={t('account.profile.nameExample')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <AvatarField control={control} />
      <PlaceField control={control} name="place" label={t('common.province')} />
      <CropField
        multiple
        control={control}
        name="crops"
        label={t('account.profile.crops')}
        hint={t('account.profile.cropsHint', ACCOUNT_LIMITS.crops)}
      />
    </>
  );
}
