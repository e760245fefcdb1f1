import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import type { ReactElement } from 'react';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Row gap="none">
      <Button
        small
        fill
        variant="link"
        label={t('legal.terms')}
        onPress={() => navigate('Terms')}
      />
      <Button
        small
        fill
        variant="link"
        label={t('legal.privacy')}
        onPress={() => navigate('PrivacyNotice')}
      />
    </Row>
  );
}
