import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { useList } from '@/api';
import { Guidance, Note, PagedList } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { BlockedRow } from '../components/BlockedRow';
import { myBlocks } from '../services/blocks';

import type { Block } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

const renderRow = (block: Block): ReactElement => <BlockedRow block={block} />;

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation();
  const blocks = useList(myBlocks, null);
  return (
    <>
      <StackHeader title={t('moderation.blocked.title')} />
      <PagedList
        divided
        state={blocks}
        renderRow={renderRow}
        header={blocks.rows.length > 0 && <Note text={t('moderation.blocked.effect')} />}
        empty={
          <Guidance
            icon={UserRoundX}
            title={t('moderation.blocked.empty')}
            text={t('moderation.blocked.emptyText')}
          />
        }
      />
    </>
  );
}
