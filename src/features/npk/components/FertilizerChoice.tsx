import { NPK_LIMITS } from '@duocmua/domain/npk';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FieldFrame,
  MenuRow,
  RowGroup,
  showToast,
  useChosenField,
} from '@/components/ui';

import { useFertilizers } from '../hooks/useFertilizers';
import { replaceFertilizer } from '../services/workbench';

import { FertilizerRow } from './FertilizerRow';
import { FertilizerSheet } from './FertilizerSheet';

import type { MixForm } from '../hooks/useMixForm';
import type { Fertilizer, MixEntry, MixValues } from '@duocmua/domain/npk';
import type { ReactElement } from 'react';

export function FertilizerChoice({ form: { control } }: { form: MixForm }): ReactElement {
  const { t } = useTranslation();
  const fertilizers = useFertilizers();
  const { value, onChange, frame } = useChosenField<string[], MixEntry, MixValues>({
    control,
    name: 'chosen',
  });
  const chosen = value ?? [];
  const [sheet, setSheet] = useState<{ edited?: Fertilizer } | null>(null);
  const without = (name?: string): string[] => chosen.filter(other => other !== name);

  function add(): void {
    if (fertilizers.length < NPK_LIMITS.fertilizers) {
      setSheet({});
    } else {
      showToast(t('npk.shelfFull', { max: NPK_LIMITS.fertilizers }), 'error');
    }
  }

  function finish(next: Fertilizer | null): void {
    const before = sheet?.edited?.name;
    const isWanted = next && (!before || chosen.includes(before));
    replaceFertilizer(before, next);
    onChange(isWanted ? [...without(before), next.name] : without(before));
    setSheet(null);
  }

  return (
    <FieldFrame {...frame} remarkFirst>
      <RowGroup>
        {fertilizers.map(fertilizer => (
          <FertilizerRow
            key={fertilizer.name}
            fertilizer={fertilizer}
            isChosen={chosen.includes(fertilizer.name)}
            onChoose={isChosen =>
              onChange(isChosen ? [...chosen, fertilizer.name] : without(fertilizer.name))
            }
            onEdit={() => setSheet({ edited: fertilizer })}
          />
        ))}
        <MenuRow
          icon={Plus}
          label={t('npk.addFertilizer')}
          trailing={null}
          onPress={add}
        />
      </RowGroup>
      {sheet && (
        <FertilizerSheet {...sheet} onDone={finish} onClose={() => setSheet(null)} />
      )}
    </FieldFrame>
  );
}
