import { useLocal } from '@/api';
import { Note } from '@/components/ui';

import { isDue } from '../services/queue';

import type { Outbox, Queued } from '../services/queue';
import type { ReactElement } from 'react';

type Props<Item extends Queued> = {
  outbox: Outbox<Item>;
  textOf(stage: 'failed' | 'waiting', count: number): string;
  openLabel: string;
  onOpen(first: Item): void;
};

/** Leads back to what hasn't gone, which no list may show. Refusals come first. */
export function OutboxNote<Item extends Queued>({
  outbox,
  textOf,
  openLabel,
  onOpen,
}: Props<Item>): ReactElement | null {
  const queue = useLocal(outbox) ?? [];
  const failed = queue.filter(({ stage }) => stage === 'failed');
  const hasFailed = failed.length > 0;
  const unsent = hasFailed ? failed : queue.filter(isDue);
  return unsent.length === 0 ? null : (
    <Note
      tone={hasFailed ? 'red' : 'blue'}
      text={textOf(hasFailed ? 'failed' : 'waiting', unsent.length)}
      action={{ label: openLabel, onPress: () => onOpen(unsent[0]) }}
    />
  );
}
