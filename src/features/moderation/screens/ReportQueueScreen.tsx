import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { useList } from '@/api';
import { Guidance, PagedList, RefreshButton } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { ReportedCard } from '../components/ReportedCard';
import { reportQueue } from '../services/queue';

import type { ReportedPost } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

const renderRow = (post: ReportedPost): ReactElement => <ReportedCard post={post} />;

export function ReportQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const queue = useList(reportQueue, null);
  return (
    <>
      <StackHeader
        title={t('moderation.queue.title')}
        actions={<RefreshButton state={queue} />}
      />
      <PagedList
        state={queue}
        renderRow={renderRow}
        skeleton={{ count: 2, height: 280 }}
        empty={
          <Guidance
            icon={ShieldCheck}
            title={t('moderation.queue.empty')}
            text={t('moderation.queue.emptyText')}
          />
        }
      />
    </>
  );
}
