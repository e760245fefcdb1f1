import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, CheckField, StepBar } from '@/components/ui';
import { FormPage } from '@/features/forms';
import { StackHeader } from '@/features/shell';

import { useProfileForm } from '../../hooks/useProfileForm';
import { passReferralStep } from '../../services/referrals';
import { LegalLinks } from '../LegalLinks';
import { ProfileFields } from '../profile/ProfileFields';

import { OtherAccountButton } from './OtherAccountButton';
import { StepIntro } from './StepIntro';

import type { NewAccount } from '@duocmua/domain/accounts';
import type { ReactElement } from 'react';

export function SetupStep({ account }: { account: NewAccount }): ReactElement {
  const { t } = useTranslation();
  const draft = useProfileForm(account);
  const { control } = draft.form;
  // A skipped code can still be entered, until this form is sent.
  usePreventRemove(account.referredBy === null, () => passReferralStep(false));
  return (
    <>
      <StackHeader title={t('account.setup.header')} />
      <FormPage draft={draft} submitLabel={t('account.setup.finish')}>
        <StepBar step={2} total={2} />
        <StepIntro title={t('account.setup.title')} text={t('account.setup.why')} />
        <ProfileFields control={control} />
        <Card footer={<LegalLinks />}>
          <CheckField
            control={control}
            name="acceptsTerms"
            label={t('account.setup.accept')}
          />
        </Card>
        {account.referredBy !== null && <OtherAccountButton />}
      </FormPage>
    </>
  );
}
