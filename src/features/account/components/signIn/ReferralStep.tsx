import { ACCOUNT_LIMITS } from '@duocmua/domain/accounts';
import { useTranslation } from 'react-i18next';

import { Button, Column, InputField, Page, Row, StepBar } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { useReferralEntry } from '../../hooks/useReferralEntry';
import { passReferralStep } from '../../services/referrals';

import { FailureNote } from './FailureNote';
import { OtherAccountButton } from './OtherAccountButton';
import { StepIntro } from './StepIntro';

import type { ReactElement } from 'react';

export function ReferralStep(): ReactElement {
  const { t } = useTranslation();
  const { control, run, isBusy, failure } = useReferralEntry();
  const footer = (
    <>
      <FailureNote failure={failure} />
      <Row>
        <Button
          fill
          variant="outlined"
          label={t('common.skip')}
          disabled={isBusy}
          onPress={() => passReferralStep(true)}
        />
        <Button fill label={t('common.continue')} busy={isBusy} onPress={() => run()} />
      </Row>
    </>
  );
  return (
    <>
      <StackHeader title={t('account.setup.header')} />
      <Page footer={footer} gap="xl">
        <StepBar step={1} total={2} />
        <StepIntro
          title={t('account.referral.question')}
          text={t('account.referral.why')}
        />
        <InputField
          control={control}
          name="code"
          label={t('account.referral.label')}
          hint={t('account.referral.hint', { length: ACCOUNT_LIMITS.referralCodeLength })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          // Android's one keyboard without Telex, which would turn AS into Á.
          keyboardType="visible-password"
          onSubmitEditing={() => run()}
        />
        <Column fill />
        <OtherAccountButton />
      </Page>
    </>
  );
}
