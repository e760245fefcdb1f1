import ChartLine from 'lucide-react-native/icons/chart-line';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { changeLocal } from '@/api';
import { Column, Guidance, Loaded, RowGroup, SectionTitle } from '@/components/ui';
import { useOpenTab } from '@/features/shell';
import { useFormat } from '@/i18n';

import { useBoardChoice } from '../hooks/useBoardChoice';
import { homeRegion } from '../services/choices';

import { BoardRow } from './BoardRow';

import type { ReadState } from '@/types/loading';
import type { RegionCode } from '@duocmua/domain/places';
import type { PriceRow } from '@duocmua/domain/prices';
import type { ReactElement } from 'react';

type Props = {
  region: RegionCode;
  /** From `useMovers(region)`, which the page holds so that it can refresh it. */
  movers: ReadState<PriceRow[]>;
  /** Leaves out the saved-copy banner, where the page shows one for all its parts. */
  quiet?: boolean;
};

export function MoversCard({ region, movers, quiet }: Props): ReactElement {
  const { t } = useTranslation();
  const regionName = useFormat().region(region);
  const openTab = useOpenTab();
  const choice = useBoardChoice();

  // Until a guest's place is known, `region` is only a default.
  const isShown = movers.data !== undefined;
  useEffect(() => {
    if (isShown) {
      changeLocal(homeRegion, () => region);
    }
  }, [region, isShown]);

  function seeAll(): void {
    choice?.chooseRegion(region);
    openTab('Prices');
  }

  return (
    <Column>
      <SectionTitle
        title={t('prices.movers.title')}
        link={{ label: t('common.seeAll'), onPress: seeAll }}
      />
      <Loaded
        compact
        quiet={quiet}
        state={movers}
        skeleton={{ height: 200 }}
        failureTitle={t('prices.movers.failed')}
      >
        {rows =>
          rows.length > 0 ? (
            <RowGroup title={regionName}>
              {rows.map(row => (
                <BoardRow key={row.id} row={row} brief />
              ))}
            </RowGroup>
          ) : (
            <Guidance
              compact
              icon={ChartLine}
              title={t('prices.movers.calm')}
              text={t('prices.movers.calmText', { region: regionName })}
            />
          )
        }
      </Loaded>
    </Column>
  );
}
