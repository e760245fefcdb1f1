import { useTranslation } from 'react-i18next';

import { endSignIn } from '@/api';
import { Button } from '@/components/ui';
import { useToastAction } from '@/features/shell';

import type { ReactElement } from 'react';

/** The way out of a sign-up that was begun with the wrong number or account. */
export function OtherAccountButton(): ReactElement {
  const { t } = useTranslation();
  const { run } = useToastAction(endSignIn);
  return (
    <Button
      small
      variant="link"
      label={t('account.signIn.otherAccount')}
      onPress={() => run()}
    />
  );
}
