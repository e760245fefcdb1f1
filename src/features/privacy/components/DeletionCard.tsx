import { DELETION_EFFECTS } from '@duocmua/domain/legal';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { Button, Card, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';

import { useDeletionRequest } from '../hooks/useDeletionRequest';

import type { ReactElement } from 'react';

export function DeletionCard(): ReactElement {
  const { t } = useTranslation();
  const { paragraphs } = DELETION_EFFECTS[useLanguage()];
  const { run, isBusy } = useDeletionRequest();
  return (
    <Card title={t('privacy.deletion.title')} icon={UserRoundX}>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} color="inkSoft">
          {paragraph}
        </Text>
      ))}
      <Button
        variant="danger"
        label={t('privacy.deletion.request')}
        busy={isBusy}
        onPress={() => run()}
      />
    </Card>
  );
}
