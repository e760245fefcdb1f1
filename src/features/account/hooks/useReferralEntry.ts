import { referralCodeField } from '@duocmua/domain/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAction } from '@/api';
import { showToast } from '@/components/ui';

import { linkReferral } from '../services/referrals';

import type { Action } from '@/api';
import type { Control } from 'react-hook-form';

const schema = z.object({ code: referralCodeField });

export function useReferralEntry(): Action<[]> & { control: Control<{ code: string }> } {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
  });
  const link = useAction<[]>(
    handleSubmit(async ({ code }) =>
      showToast(t('account.referral.linked', { name: await linkReferral(code) })),
    ),
    ({ kind, fault }) => kind === 'notFound' && setError('code', { message: fault }),
  );
  return {
    ...link,
    control,
    failure: link.failure?.kind === 'notFound' ? null : link.failure,
  };
}
