import { PagedList } from '@/components/ui';
import { useWithoutBlocked } from '@/features/moderation';

import { useLikeMarks } from '../hooks/useLike';

import { TopicCard } from './TopicCard';

import type { ListState } from '@/types/loading';
import type { TopicRow } from '@duocmua/domain/forum';
import type { ReactElement, ReactNode } from 'react';

type Props = { state: ListState<TopicRow>; empty: ReactNode; header?: ReactNode };

const SKELETON = { count: 3, height: 180 };

const renderRow = (topic: TopicRow): ReactElement => <TopicCard topic={topic} />;

export function TopicList({ state, ...parts }: Props): ReactElement {
  const unblocked = useWithoutBlocked(state);
  useLikeMarks(state.rows, state.savedAt);
  return (
    <PagedList {...parts} state={unblocked} renderRow={renderRow} skeleton={SKELETON} />
  );
}
