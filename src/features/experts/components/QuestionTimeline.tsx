import { formatMoment } from '@duocmua/domain/dates';
import { claimEndsAt, closesAt } from '@duocmua/domain/experts';
import { useTranslation } from 'react-i18next';

import { Button, Card, Timeline } from '@/components/ui';

import { useMove } from '../hooks/useMove';

import type { TimelineEntry } from '@/components/ui';
import type { Question } from '@duocmua/domain/experts';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

function stepsTaken(question: Question, t: TFunction): TimelineEntry[] {
  const name = question.expertName ?? t('common.formerMember');
  const steps = [
    ['asked', question.createdAt],
    ['claimed', question.claimedAt],
    ['answered', question.answeredAt],
    [question.closedBy === 'time' ? 'expired' : 'closed', question.closedAt],
  ] as const;
  return steps.flatMap(([id, time]) =>
    time === null
      ? []
      : { id, title: t(`experts.step.${id}`, { name }), detail: formatMoment(time) },
  );
}

function stepsAhead(question: Question, t: TFunction): TimelineEntry[] {
  const { state } = question;
  if (state === 'closed') {
    return [];
  }
  const waits = ['open', 'claimed', 'answered'] as const;
  const time = formatMoment(
    state === 'claimed' ? claimEndsAt(question) : closesAt(question),
  );
  return waits.slice(waits.indexOf(state)).map(id => ({
    id: `next-${id}`,
    title: t(`experts.next.${id}.title`),
    detail: id === state ? t(`experts.next.${id}.detail`, { time }) : undefined,
    stage: id === state ? 'current' : 'upcoming',
  }));
}

/** For the asker: what has happened, and what comes next. */
export function QuestionTimeline({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const close = useMove('closeQuestion', question.id);
  return (
    <Card title={t('experts.progress')}>
      <Timeline entries={[...stepsTaken(question, t), ...stepsAhead(question, t)]} />
      {question.state !== 'closed' && question.answer === null && (
        <Button {...close} label={t('experts.withdraw')} variant="link" small />
      )}
    </Card>
  );
}
