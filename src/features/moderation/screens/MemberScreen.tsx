import { dayOf } from '@duocmua/domain/dates';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';

import { useList, useRead } from '@/api';
import { Guidance, Loaded, PagedList } from '@/components/ui';
import { StackHeader } from '@/features/shell';
import { useFormat } from '@/i18n';

import { AuditRow } from '../components/AuditRow';
import { MemberSummary } from '../components/MemberSummary';
import { auditLog } from '../services/audit';
import { memberCard } from '../services/members';

import type { ScreenProps } from '@/types/routes';
import type { AuditEntry } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

const renderRow = (entry: AuditEntry): ReactElement => <AuditRow entry={entry} />;

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const card = useRead(memberCard, route.params.userId);
  const history = useList(auditLog, route.params.userId);
  return (
    <>
      <StackHeader title={t('moderation.member.title')} />
      <Loaded state={card} quiet={history.failure !== null}>
        {member => (
          <PagedList
            divided
            state={history}
            renderRow={renderRow}
            sectionOf={entry => format.day(dayOf(entry.createdAt))}
            header={<MemberSummary member={member} />}
            skeleton={{ count: 1, height: 72 }}
            empty={
              <Guidance
                compact
                icon={ScrollText}
                tone="grey"
                title={t('moderation.audit.empty')}
                text={t('moderation.member.noHistory')}
              />
            }
          />
        )}
      </Loaded>
    </>
  );
}
