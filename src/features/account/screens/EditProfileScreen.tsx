import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { FormPage } from '@/features/forms';
import { useMember } from '@/features/session';
import { StackHeader } from '@/features/shell';

import { ProfileFields } from '../components/profile/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const draft = useProfileForm(useMember(), () => {
    showToast(t('common.saved'));
    navigation.goBack();
  });
  return (
    <>
      <StackHeader title={t('account.profile.edit')} />
      <FormPage draft={draft} submitLabel={t('common.save')}>
        <ProfileFields control={draft.form.control} />
      </FormPage>
    </>
  );
}
