import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, OptionSheet, Row } from '@/components/ui';

import { useOwnActions } from '../hooks/useOwnActions';

import type { ListingRow } from '@duocmua/domain/market';
import type { ReactElement } from 'react';

type Props = {
  listing: ListingRow;
  /** For a row of a list, where a filled button would shout. */
  quiet?: boolean;
  onDeleted?(): void;
};

/** The seller's next step as a button, with everything else behind the menu beside it. */
export function OwnActions({ listing, quiet, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const { main, all, isBusy } = useOwnActions(listing, onDeleted);
  // Undefined until the first tap, so that a long list mounts no sheets.
  const [isOpen, setOpen] = useState<boolean>();
  return (
    <Row gap="xs">
      <Button
        {...main}
        fill
        small={quiet}
        variant={quiet ? 'outlined' : 'filled'}
        busy={isBusy}
      />
      <IconButton
        icon={EllipsisVertical}
        label={t('common.more')}
        disabled={isBusy}
        onPress={() => setOpen(true)}
      />
      {isOpen !== undefined && (
        <OptionSheet
          open={isOpen}
          title={t('common.more')}
          options={all}
          onClose={() => setOpen(false)}
        />
      )}
    </Row>
  );
}
