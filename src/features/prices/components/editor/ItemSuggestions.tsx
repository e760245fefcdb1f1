import { CATALOGUE, itemName, searchRows } from '@duocmua/domain/prices';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, Row } from '@/components/ui';
import { useLanguage } from '@/i18n';

import type { ItemRef, PriceForm, PriceRecord } from '@duocmua/domain/prices';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

type Props = {
  form: UseFormReturn<PriceForm, unknown, PriceRecord>;
  published: ItemRef[];
};

const MOST = 4;

/** The known items that fit what is typed. Choosing one sets its category too. */
export function ItemSuggestions({ form, published }: Props): ReactElement | null {
  const language = useLanguage();
  const typed = useWatch({ control: form.control, name: 'item' }).trim();
  const known = useMemo(
    () => [...new Map([...CATALOGUE, ...published].map(ref => [ref.item, ref])).values()],
    [published],
  );
  const offered = (typed ? searchRows(known, typed) : [])
    .map(({ category, item }) => ({ category, name: itemName(item, language) }))
    .filter(({ name }) => name !== typed)
    .slice(0, MOST);

  return offered.length === 0 ? null : (
    <Row wrap>
      {offered.map(({ category, name }) => (
        <Chip
          key={name}
          label={name}
          onPress={() => {
            form.setValue('category', category, { shouldValidate: true });
            form.setValue('item', name, { shouldValidate: true });
          }}
        />
      ))}
    </Row>
  );
}
