import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import { useSecondsUntil } from '../../hooks/useSecondsUntil';

import type { Action } from '@/api';
import type { ReactElement } from 'react';

type Props = { resendAt: number; resend: Action<[]> };

export function ResendButton({ resendAt, resend }: Props): ReactElement {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(resendAt);
  return (
    <Button
      variant="outlined"
      icon={RotateCw}
      label={
        seconds > 0 ? t('account.code.resendIn', { seconds }) : t('account.code.resend')
      }
      disabled={seconds > 0}
      busy={resend.isBusy}
      onPress={() => resend.run()}
    />
  );
}
