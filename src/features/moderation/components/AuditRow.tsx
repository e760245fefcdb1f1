import { formatClock } from '@duocmua/domain/dates';
import { useTranslation } from 'react-i18next';

import { IconDisc, MenuRow } from '@/components/ui';

import { ACT_LOOKS } from './actLooks';

import type { AuditEntry } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

type Props = {
  entry: AuditEntry;
  /** Left out on the member's own page, where the row needn't name them. */
  onOpenMember?(userId: string): void;
};

export function AuditRow({ entry, onOpenMember }: Props): ReactElement {
  const { t } = useTranslation();
  const { action, userId, userName, editorName, subject, createdAt } = entry;
  const isOperators = action === 'editorGranted' || action === 'editorRevoked';
  const name =
    editorName ?? t(isOperators ? 'moderation.audit.operator' : 'common.formerMember');
  const lines = [
    onOpenMember && (userName ?? t('common.formerMember')),
    subject && `“${subject}”`,
    t('moderation.audit.by', { name, time: formatClock(createdAt) }),
  ];
  return (
    <MenuRow
      leading={<IconDisc {...ACT_LOOKS[action]} />}
      label={t(`moderation.act.${action}`)}
      detail={lines.filter(Boolean).join('\n')}
      onPress={onOpenMember && userId ? () => onOpenMember(userId) : undefined}
    />
  );
}
