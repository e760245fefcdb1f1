import { Page, SavedCopyBanner } from '@/components/ui';
import { TopNewsCard } from '@/features/articles';
import { MoversCard } from '@/features/prices';
import { TodayCard } from '@/features/weather';

import { HomeHeader } from '../components/HomeHeader';
import { Shortcuts } from '../components/Shortcuts';
import { useHome } from '../hooks/useHome';

import type { ReactElement } from 'react';

export function HomeScreen(): ReactElement {
  const { weather, region, movers, news, status } = useHome();
  return (
    <>
      <HomeHeader />
      {status.failure && <SavedCopyBanner {...status} failure={status.failure} />}
      <Page refresh={status} gap="md">
        <TodayCard weather={weather} />
        <Shortcuts />
        <MoversCard region={region} movers={movers} quiet />
        <TopNewsCard news={news} />
      </Page>
    </>
  );
}
