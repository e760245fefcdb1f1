import { authorOf } from '@duocmua/domain/moderation';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, OptionSheet } from '@/components/ui';
import { useMemberId } from '@/features/session';

import { useBlockOption } from '../hooks/useBlockOption';
import { useReportOptions } from '../hooks/useReportOptions';

import type { SheetOption } from '@/components/ui';
import type { Authored, PostType } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

type Props = {
  type: PostType;
  post: Authored & { id: string };
  /** What the author gets in place of Report and Block. */
  ownOptions?: SheetOption[];
};

export function PostMenu({ type, post, ownOptions = [] }: Props): ReactElement | null {
  const { t } = useTranslation();
  // Undefined until the first tap, so that a long list mounts no sheets.
  const [sheet, setSheet] = useState<'menu' | 'reasons' | 'closed'>();
  const author = authorOf(post);
  const isOwn = useMemberId() === author.id;
  const blocking = useBlockOption(author);
  const reporting = useReportOptions({ targetType: type, targetId: post.id });

  const report = {
    label: t(`moderation.report.${type}`),
    icon: Flag,
    onPress: () => setSheet('reasons'),
  };
  const options = isOwn
    ? ownOptions
    : [report, ...(blocking.option ? [blocking.option] : [])];
  const close = (): void => setSheet('closed');

  if (options.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common.more')}
        busy={blocking.isBusy || reporting.isBusy}
        onPress={() => setSheet('menu')}
      />
      {sheet && (
        <>
          <OptionSheet
            open={sheet === 'menu'}
            title={t('common.more')}
            options={options}
            onClose={close}
          />
          <OptionSheet
            open={sheet === 'reasons'}
            title={t('moderation.report.why')}
            options={reporting.options}
            onClose={close}
          />
        </>
      )}
    </>
  );
}
