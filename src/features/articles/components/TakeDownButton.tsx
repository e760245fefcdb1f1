import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { IconButton, showToast, useConfirm } from '@/components/ui';
import { useHasRole, useMemberId } from '@/features/session';
import { useToastAction } from '@/features/shell';

import { takeDownArticle } from '../services/publishing';

import type { Headline } from '@duocmua/domain/articles';
import type { ReactElement } from 'react';

/** For an editor who reads someone else's article. */
export function TakeDownButton({ article }: { article: Headline }): ReactElement | null {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isEditor = useHasRole('editor');
  const isOwn = useMemberId() === article.authorId;
  const label = t('articles.editor.unpublish');
  const { run, isBusy } = useToastAction(async () => {
    const isSure = await confirm({
      title: t('articles.editor.unpublishTitle'),
      text: t('articles.editor.takeDownText'),
      confirmLabel: label,
      danger: true,
    });
    if (isSure) {
      await takeDownArticle(article.id);
      showToast(t('articles.editor.sent.unpublished'));
    }
  });
  return isEditor && !isOwn ? (
    <IconButton icon={EyeOff} label={label} busy={isBusy} onPress={() => run()} />
  ) : null;
}
