import { formatDay } from '@duocmua/domain/dates';
import { pastedTableSchema, readPriceTable } from '@duocmua/domain/priceTables';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Table from 'lucide-react-native/icons/table';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import { useRead } from '@/api';
import {
  Button,
  Column,
  InputField,
  MenuRow,
  RowGroup,
  showToast,
  useConfirm,
} from '@/components/ui';
import { useDevice } from '@/device';
import { FormPage } from '@/features/forms';
import { useToastAction } from '@/features/shell';

import { PublishSteps } from '../components/editor/PublishSteps';
import { useTablePublishing } from '../hooks/useTablePublishing';
import { everyRowSource } from '../services/sources';
import { today } from '../services/today';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function PriceTableScreen({
  navigation,
}: ScreenProps<'PriceTable'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { clipboard } = useDevice();
  const published = useRead(everyRowSource, null).data;
  const [draft, publishing] = useTablePublishing({
    name: 'priceTable',
    schema: pastedTableSchema,
    defaults: { text: '' },
    read: ({ text }) => readPriceTable(text, today(), published),
  });
  const { control, getValues, setValue } = draft.form;
  const paste = useToastAction(async () => {
    const copied = await clipboard.paste();
    if (!copied.trim()) {
      showToast(t('prices.table.nothingCopied'), 'error');
    } else if (
      !getValues('text').trim() ||
      (await confirm({
        title: t('prices.table.replaceTitle'),
        confirmLabel: t('prices.table.replace'),
      }))
    ) {
      setValue('text', copied, { shouldValidate: true });
    }
  });

  return (
    <PublishSteps title={t('prices.table.title')} publishing={publishing}>
      <FormPage draft={draft} submitLabel={t('prices.preview.title')}>
        <Column>
          <InputField
            control={control}
            name="text"
            label={t('prices.table.label')}
            hint={t('prices.table.hint')}
            placeholder={t('prices.table.example', { day: formatDay(today()) })}
            multiline
            lines={5}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button
            variant="outlined"
            icon={ClipboardPaste}
            label={t('prices.table.paste')}
            onPress={paste.run}
          />
        </Column>
        <RowGroup>
          <MenuRow
            icon={Table}
            label={t('prices.sheet.open')}
            detail={t('prices.sheet.detail')}
            onPress={() => navigation.navigate('LastPriceSheet')}
          />
          <MenuRow
            icon={Tag}
            label={t('prices.form.title')}
            onPress={() => navigation.navigate('NewPrice')}
          />
        </RowGroup>
      </FormPage>
    </PublishSteps>
  );
}
