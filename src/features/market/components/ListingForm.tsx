import {
  LISTING_UNITS,
  listingSchema,
  MARKET_LIMITS,
  MARKETS,
} from '@duocmua/domain/market';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChipsField,
  DecimalField,
  InputField,
  MoneyField,
  ProvinceField,
  SelectField,
} from '@/components/ui';
import { FormPage, useDraftForm } from '@/features/forms';
import { draftPhotos, PhotoField } from '@/features/photos';

import type { ListingContent } from '@duocmua/domain/market';
import type { ReactElement } from 'react';
import type { z } from 'zod';

const schema = listingSchema.extend({ photos: draftPhotos });

type Props = {
  draftName: string;
  defaults: z.input<typeof schema>;
  isEdit?: boolean;
  submitLabel: string;
  save(draftId: string, content: ListingContent): Promise<void>;
  onSaved(draftId: string): void;
};

export function ListingForm({
  draftName,
  defaults,
  isEdit,
  submitLabel,
  save,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation();
  const draft = useDraftForm({
    name: draftName,
    schema,
    defaults,
    isEdit,
    async send({ photos, ...values }, { id, upload }) {
      await save(id, { ...values, photoUrls: await upload(photos) });
      return id;
    },
    onSent: onSaved,
  });
  const { control } = draft.form;
  const [market, unit] = useWatch({ control, name: ['market', 'unit'] });
  const unitName = t(`market.unit.${unit}`, { count: 1 });

  return (
    <FormPage draft={draft} submitLabel={submitLabel}>
      <ChipsField
        control={control}
        name="market"
        label={t('market.field.market')}
        hint={t(`market.purpose.${market}`)}
        options={MARKETS.map(value => ({ value, label: t(`market.tab.${value}`) }))}
      />
      <InputField
        control={control}
        name="title"
        label={t('market.field.title')}
        placeholder={t(`market.example.${market}`)}
        limit={MARKET_LIMITS.title.max}
      />
      <SelectField
        control={control}
        name="unit"
        label={t('market.field.unit')}
        options={LISTING_UNITS.map(value => ({
          value,
          label: t(`market.unit.${value}`, { count: 1 }),
        }))}
      />
      <MoneyField
        control={control}
        name="price"
        label={t('market.field.price')}
        hint={t('market.priceHint')}
        suffix={`₫/${unitName}`}
      />
      <DecimalField
        control={control}
        name="quantity"
        label={t('market.field.quantity')}
        suffix={unitName}
      />
      <ProvinceField
        control={control}
        name="province"
        label={t('market.field.province')}
      />
      <PhotoField optional control={control} name="photos" max={MARKET_LIMITS.photos} />
      <InputField
        optional
        multiline
        control={control}
        name="description"
        label={t('market.field.description')}
        placeholder={t('market.descriptionExample')}
        limit={MARKET_LIMITS.description.max}
      />
    </FormPage>
  );
}
