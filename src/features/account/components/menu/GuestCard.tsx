import { useTranslation } from 'react-i18next';

import { useViewer } from '@/api';
import { Button, Card, Text } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import type { ReactElement } from 'react';

export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const stage = useViewer(({ uid }) => (uid ? 'unfinished' : 'guest'));
  return (
    <Card title={t(`account.menu.${stage}.title`)}>
      <Text variant="small" color="inkSoft">
        {t(`account.menu.${stage}.text`)}
      </Text>
      <Button
        label={t(stage === 'guest' ? 'common.signIn' : 'common.continue')}
        onPress={() => navigate('SignIn')}
      />
    </Card>
  );
}
