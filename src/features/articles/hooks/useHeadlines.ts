import { useList, useRead } from '@/api';

import {
  newsSource,
  ownHeadlinesSource,
  techniquesSource,
  topNewsSource,
} from '../services/headlines';

import type { Page } from '@/api';
import type { ListState, ReadState } from '@/types/loading';
import type { Headline } from '@duocmua/domain/articles';
import type { CropId } from '@duocmua/domain/crops';

export function useNews(): ListState<Headline> {
  return useList(newsSource, null);
}

export function useTopNews(): ReadState<Page<Headline>> {
  return useRead(topNewsSource, null);
}

export function useTechniques(crop: CropId | null): ListState<Headline> {
  return useList(techniquesSource, crop);
}

export function useOwnHeadlines(): ListState<Headline> {
  return useList(ownHeadlinesSource, null);
}
