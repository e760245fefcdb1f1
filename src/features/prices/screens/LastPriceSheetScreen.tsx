import { formatDay } from '@duocmua/domain/dates';
import { lastSheet, readSheet, sheetSchema } from '@duocmua/domain/priceTables';
import Table from 'lucide-react-native/icons/table';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRead } from '@/api';
import {
  Button,
  ChipRow,
  DateField,
  FixedPage,
  Guidance,
  InputField,
  Note,
  PagedList,
  useRegionOptions,
  wholeList,
} from '@/components/ui';
import { RestoredNote, SendStatus } from '@/features/forms';
import { useFormat } from '@/i18n';

import { PublishSteps } from '../components/editor/PublishSteps';
import { SheetCell } from '../components/editor/SheetCell';
import { useTablePublishing } from '../hooks/useTablePublishing';
import { everyRowSource } from '../services/sources';
import { today } from '../services/today';

import type { RegionCode } from '@duocmua/domain/places';
import type { PriceRow } from '@duocmua/domain/prices';
import type { ReactElement } from 'react';

const schema = sheetSchema(today);

export function LastPriceSheetScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const regions = useRegionOptions();
  const published = useRead(everyRowSource, null);
  const [region, setRegion] = useState<RegionCode | null>(null);
  const rows = useMemo(
    () =>
      lastSheet(
        (published.data ?? []).filter(row => !region || row.regionCode === region),
      ),
    [published.data, region],
  );
  const [draft, publishing] = useTablePublishing({
    name: 'lastPriceSheet',
    schema,
    defaults: { recordedOn: formatDay(today()), source: '', edits: {} },
    read: changes => readSheet(rows, changes),
  });
  const { control } = draft.form;
  const renderRow = useCallback(
    (row: PriceRow) => <SheetCell row={row} control={control} />,
    [control],
  );

  return (
    <PublishSteps title={t('prices.sheet.title')} publishing={publishing}>
      <FixedPage
        footer={
          rows.length > 0 && (
            <>
              <SendStatus draft={draft} />
              <Button
                label={t('prices.preview.title')}
                busy={draft.isSending}
                onPress={draft.submit}
              />
            </>
          )
        }
      >
        <PagedList
          divided
          state={wholeList(published, rows)}
          renderRow={renderRow}
          sectionOf={row =>
            `${format.region(row.regionCode)} · ${t(`prices.category.${row.category}`)}`
          }
          empty={
            <Guidance
              compact
              icon={Table}
              title={t('prices.sheet.empty')}
              text={t('prices.sheet.emptyText')}
            />
          }
          header={
            <>
              {draft.isRestored ? (
                <RestoredNote onDiscard={draft.discard} />
              ) : (
                <Note text={t('prices.sheet.hint')} />
              )}
              <DateField
                control={control}
                name="recordedOn"
                label={t('prices.column.date')}
                latest={today()}
              />
              <InputField
                control={control}
                name="source"
                label={t('prices.column.source')}
                placeholder={t('prices.sheet.sameSource')}
                optional
              />
              <ChipRow<RegionCode>
                bleed
                label={t('common.region')}
                options={regions}
                value={region}
                onChange={setRegion}
              />
            </>
          }
        />
      </FixedPage>
    </PublishSteps>
  );
}
