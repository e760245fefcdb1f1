import { useTranslation } from 'react-i18next';

import { Avatar, Button, MenuRow } from '@/components/ui';

import { useUnblock } from '../hooks/useBlockOption';

import type { Block } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

export function BlockedRow({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const { blockedId, blockedName: name, blockedAvatarUrl } = block;
  const { run, isBusy } = useUnblock(name);
  const label = t('moderation.block.undo');
  return (
    <MenuRow
      label={name}
      leading={<Avatar name={name} url={blockedAvatarUrl} />}
      trailing={
        <Button
          small
          variant="outlined"
          label={label}
          aria-label={`${label}: ${name}`}
          busy={isBusy}
          onPress={() => run(blockedId)}
        />
      }
    />
  );
}
