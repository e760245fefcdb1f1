import { DELETION_EFFECTS } from '@duocmua/domain/legal';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconDisc, Row, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';

import { useDeletionRequest } from '../hooks/useDeletionRequest';

import type { ReactElement } from 'react';

// One for each paragraph: the wait, what goes and what stays.
const LOOKS = [
  { icon: Clock, tone: 'amber' },
  { icon: Trash, tone: 'red' },
  { icon: MessageSquareText, tone: 'grey' },
] as const;

export function DeletionCard(): ReactElement {
  const { t } = useTranslation();
  const { paragraphs } = DELETION_EFFECTS[useLanguage()];
  const { run, isBusy } = useDeletionRequest();
  return (
    <Card title={t('privacy.deletion.title')} icon={UserRoundX}>
      {paragraphs.map((paragraph, index) => (
        <Row key={paragraph} gap="md" top>
          <IconDisc size="sm" {...LOOKS[index]} />
          <Text fill>{paragraph}</Text>
        </Row>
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
