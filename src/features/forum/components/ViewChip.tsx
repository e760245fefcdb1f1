import { TOPIC_VIEWS } from '@duocmua/domain/forum';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, OptionSheet } from '@/components/ui';

import type { TopicView } from '@duocmua/domain/forum';
import type { ReactElement } from 'react';

const ICONS = { newest: Clock, active: Flame, mine: User };

type Props = { value: TopicView; onChange(view: TopicView): void };

export function ViewChip({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip opens label={t(`forum.view.${value}`)} onPress={() => setIsOpen(true)} />
      <OptionSheet
        open={isOpen}
        title={t('forum.chooseView')}
        onClose={() => setIsOpen(false)}
        options={TOPIC_VIEWS.map(view => ({
          icon: ICONS[view],
          label: t(`forum.view.${view}`),
          detail: t(`forum.viewDetail.${view}`),
          selected: view === value,
          onPress: () => onChange(view),
        }))}
      />
    </>
  );
}
