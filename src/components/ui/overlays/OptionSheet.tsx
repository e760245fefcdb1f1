import Check from 'lucide-react-native/icons/check';

import { Icon } from '../basics/Icon';
import { MenuRow } from '../cards/MenuRow';
import { RowGroup } from '../cards/RowGroup';

import { Sheet } from './Sheet';
import { useAfterClosing } from './useAfterClosing';

import type { SheetControl } from './Sheet';
import type { Action } from '../basics/types';
import type { ReactElement } from 'react';

export type SheetOption = Action & {
  detail?: string;
  /** Set it on every option of a choice; leave it out in a menu of actions. */
  selected?: boolean;
  danger?: boolean;
};

type Props = SheetControl & { options: readonly SheetOption[] };

/** A menu or a short choice. It closes itself before the option's action runs. */
export function OptionSheet({ options, ...sheet }: Props): ReactElement {
  const { afterClosing, onDismiss } = useAfterClosing();
  const choose = (action: () => void): void => {
    // A second tap can land while the sheet fades.
    if (sheet.open) {
      sheet.onClose();
      afterClosing(action);
    }
  };
  return (
    <Sheet {...sheet} onDismiss={onDismiss}>
      <RowGroup>
        {options.map(({ selected, onPress, ...row }) => (
          <MenuRow
            key={row.label}
            {...row}
            role={selected === undefined ? 'button' : 'radio'}
            aria-checked={selected}
            trailing={selected ? <Icon icon={Check} /> : null}
            onPress={() => choose(onPress)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
