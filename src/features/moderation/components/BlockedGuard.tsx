import { authorOf } from '@duocmua/domain/moderation';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { Guidance, Page } from '@/components/ui';

import { useIsBlocked } from '../hooks/useBlocked';
import { useBlockOption } from '../hooks/useBlockOption';

import type { Authored } from '@duocmua/domain/moderation';
import type { ReactNode } from 'react';

type Props = { post: Authored; children: ReactNode };

/** Stands in for a post's whole page while its author is blocked. */
export function BlockedGuard({ post, children }: Props): ReactNode {
  const { t } = useTranslation();
  const author = authorOf(post);
  const { option } = useBlockOption(author);
  return useIsBlocked(author.id) ? (
    <Page>
      <Guidance
        icon={UserRoundX}
        tone="grey"
        title={t('moderation.block.covered', { name: author.name })}
        text={t('moderation.block.coveredText')}
        link={option}
      />
    </Page>
  ) : (
    children
  );
}
