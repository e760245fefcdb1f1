import { useTranslation } from 'react-i18next';

import { Column, Page, RefreshButton, SavedCopyBanner } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { NowCard } from '../components/NowCard';
import { OutlookSections } from '../components/OutlookSections';
import { PlaceButtons } from '../components/PlaceButtons';
import { WithOutlook } from '../components/WithOutlook';
import { useWeather } from '../hooks/useWeather';

import type { ReactElement } from 'react';

export function WeatherScreen(): ReactElement {
  const { t } = useTranslation();
  const weather = useWeather();
  const { data, failure, place } = weather;
  return (
    <>
      <StackHeader
        title={t('weather.title')}
        subtitle={data ? undefined : place?.name}
        actions={place && <RefreshButton state={weather} />}
      />
      {data && failure && <SavedCopyBanner {...weather} failure={failure} />}
      <Page refresh={weather}>
        <Column gap="sm">
          <WithOutlook weather={weather}>
            {(outlook, shown) => <NowCard outlook={outlook} place={shown} />}
          </WithOutlook>
          {place && <PlaceButtons place={place} />}
        </Column>
        {data && <OutlookSections outlook={data} />}
      </Page>
    </>
  );
}
