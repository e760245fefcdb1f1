import { dayOf } from '@duocmua/domain/dates';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useList } from '@/api';
import { Guidance, PagedList } from '@/components/ui';
import { StackHeader } from '@/features/shell';
import { useFormat } from '@/i18n';

import { AuditRow } from '../components/AuditRow';
import { auditLog } from '../services/audit';

import type { ScreenProps } from '@/types/routes';
import type { AuditEntry } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

export function AuditLogScreen({ navigation }: ScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const log = useList(auditLog, null);
  const renderRow = useCallback(
    (entry: AuditEntry) => (
      <AuditRow
        entry={entry}
        onOpenMember={userId => navigation.navigate('Member', { userId })}
      />
    ),
    [navigation],
  );
  return (
    <>
      <StackHeader title={t('moderation.audit.title')} />
      <PagedList
        divided
        state={log}
        renderRow={renderRow}
        sectionOf={entry => format.day(dayOf(entry.createdAt))}
        empty={
          <Guidance
            icon={ScrollText}
            title={t('moderation.audit.empty')}
            text={t('moderation.audit.emptyText')}
          />
        }
      />
    </>
  );
}
