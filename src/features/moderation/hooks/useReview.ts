import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useConfirmedAction, useToastAction } from '@/features/shell';

import { review } from '../services/queue';

import type { Action } from '@/api';
import type { Decision, ReportedPost } from '@duocmua/domain/moderation';

export function useReview(post: ReportedPost): Record<Decision, Action<[]>> {
  const { t } = useTranslation();

  const restore = useToastAction(async () => {
    await review(post, 'restore');
    showToast(
      t(post.hiddenAt ? 'moderation.act.postRestored' : 'moderation.act.postKept'),
    );
  });

  const remove = useConfirmedAction(
    {
      title: t('moderation.queue.removeQuestion'),
      text: t('moderation.queue.removeEffect'),
      confirmLabel: t('moderation.queue.remove'),
      danger: true,
    },
    async () => {
      await review(post, 'remove');
      showToast(t('moderation.act.postRemoved'));
    },
  );

  return { restore, remove };
}
