import { useTopNews } from '@/features/articles';
import { useMovers } from '@/features/prices';
import { useOptionalMember } from '@/features/session';
import { useWeather } from '@/features/weather';

import type { LoadStatus } from '@/types/loading';
import type { RegionCode } from '@duocmua/domain/places';

type Home = {
  weather: ReturnType<typeof useWeather>;
  region: RegionCode;
  movers: ReturnType<typeof useMovers>;
  news: ReturnType<typeof useTopNews>;
  /** For the whole page. Its failure and age are those of the oldest saved copy on show. */
  status: Omit<LoadStatus, 'isLoading'>;
};

/** The three cards' reads, which run side by side and fail one by one. */
export function useHome(): Home {
  const member = useOptionalMember();
  const weather = useWeather();
  const region = member?.regionCode ?? weather.place?.region ?? 'mekong';
  const movers = useMovers(region, { skip: !member && weather.place === undefined });
  const news = useTopNews();

  const reads: LoadStatus[] = [weather, movers, news];
  const [oldest] = reads
    .flatMap(({ failure, savedAt }) => (failure && savedAt ? { failure, savedAt } : []))
    .sort((one, other) => one.savedAt - other.savedAt);
  const status = {
    failure: oldest?.failure ?? null,
    savedAt: oldest?.savedAt ?? null,
    isRefreshing: reads.some(read => read.isRefreshing),
    refresh: () => reads.forEach(read => read.refresh()),
  };
  return { weather, region, movers, news, status };
}
