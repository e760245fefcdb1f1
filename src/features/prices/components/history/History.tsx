import { historyRows, latestRow } from '@duocmua/domain/prices';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, PagedList, wholeList } from '@/components/ui';
import { useHasRole } from '@/features/session';

import { useRecordMenu } from '../../hooks/useRecordMenu';

import { ChartCard } from './ChartCard';
import { LatestCard } from './LatestCard';
import { RecordRow } from './RecordRow';

import type { LoadStatus } from '@/types/loading';
import type { PriceHistory, PriceRow } from '@duocmua/domain/prices';
import type { ReactElement } from 'react';

type Props = { history: PriceHistory; status: LoadStatus };

export function History({ history, status }: Props): ReactElement {
  const { t } = useTranslation();
  const latest = latestRow(history);
  const rows = useMemo(() => historyRows(history), [history]);
  const menu = useRecordMenu(latest.id);
  const onMenu = useHasRole('editor') ? menu.openFor : undefined;
  const renderRow = useCallback(
    (row: PriceRow) => (
      <RecordRow row={row} onMenu={onMenu} busy={row.recordedOn === menu.deleting} />
    ),
    [onMenu, menu.deleting],
  );
  return (
    <>
      <PagedList
        divided
        state={wholeList(status, rows)}
        renderRow={renderRow}
        sectionOf={() => t('prices.history.records')}
        empty={null}
        header={
          <>
            <LatestCard row={latest} />
            <ChartCard history={history} />
          </>
        }
      />
      {onMenu && <OptionSheet {...menu.sheet} />}
    </>
  );
}
