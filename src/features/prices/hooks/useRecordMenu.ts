import { formatDay } from '@duocmua/domain/dates';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation, useDeletion } from '@/features/shell';

import { deletePrice } from '../services/editing';

import type { OptionSheet } from '@/components/ui';
import type { Day } from '@duocmua/domain/dates';
import type { ComponentProps } from 'react';

type RecordMenu = {
  openFor(day: Day): void;
  deleting: Day | null;
  sheet: ComponentProps<typeof OptionSheet>;
};

/** An editor's menu for the records of one history. */
export function useRecordMenu(seriesId: string): RecordMenu {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [{ recordedOn, open }, setMenu] = useState({ recordedOn: '', open: false });
  const day = formatDay(recordedOn);
  const deletion = useDeletion(
    { title: t('prices.history.deleteTitle', { day }) },
    deletePrice,
  );
  return {
    openFor: useCallback(chosen => setMenu({ recordedOn: chosen, open: true }), []),
    deleting: deletion.isBusy ? recordedOn : null,
    sheet: {
      open,
      title: t('prices.history.recordMenu', { day }),
      onClose: () => setMenu({ recordedOn, open: false }),
      options: [
        {
          label: t('prices.form.correctTitle'),
          icon: Pencil,
          onPress: () => navigation.navigate('CorrectPrice', { seriesId, recordedOn }),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          danger: true,
          onPress: () => deletion.run({ seriesId, recordedOn }),
        },
      ],
    },
  };
}
