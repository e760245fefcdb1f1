import Dots from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, OptionSheet } from '@/components/ui';
import { useAppNavigation, useDeletion } from '@/features/shell';

import { deleteBatch } from '../services/writes';

import type { Trace } from '@duocmua/domain/trace';
import type { ReactElement } from 'react';

export function BatchMenu({ trace }: { trace: Trace }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setOpen] = useState(false);
  const deletion = useDeletion(
    { title: t('trace.deleteTitle'), text: t('trace.deleteText') },
    async () => {
      await deleteBatch(trace);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );
  return (
    <>
      <IconButton
        icon={Dots}
        label={t('common.more')}
        busy={deletion.isBusy}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        open={isOpen}
        title={trace.product}
        onClose={() => setOpen(false)}
        options={[
          {
            label: t('trace.editBatch'),
            icon: Pencil,
            onPress: () => navigation.navigate('EditBatch', { code: trace.code }),
          },
          {
            label: t('trace.deleteBatch'),
            icon: Trash,
            danger: true,
            onPress: () => deletion.run(),
          },
        ]}
      />
    </>
  );
}
