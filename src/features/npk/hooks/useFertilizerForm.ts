import { fault } from '@duocmua/domain/faults';
import { fertilizerSchema, USUAL_BAG_KG } from '@duocmua/domain/npk';
import { decimalAsTyped } from '@duocmua/domain/numbers';
import { foldText } from '@duocmua/domain/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { typedGrade } from '../services/workbench';

import { useFertilizers } from './useFertilizers';
import { useMixWords } from './useMixWords';

import type { Fertilizer } from '@duocmua/domain/npk';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

type Schema = typeof fertilizerSchema;

export function useFertilizerForm(
  edited: Fertilizer | undefined,
): UseFormReturn<z.input<Schema>, unknown, z.output<Schema>> {
  const words = useMixWords();
  const taken = useFertilizers()
    .filter(({ name }) => name !== edited?.name)
    .flatMap(({ name }) => [name, words.name(name)].map(foldText));
  const schema = fertilizerSchema.refine(
    ({ name }) => name === edited?.name || !taken.includes(foldText(name)),
    {
      path: ['name'],
      message: fault('npk.fault.nameTaken'),
    },
  );
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: edited?.name ?? '',
      grade: edited ? typedGrade(edited) : { n: '', p: '', k: '' },
      bagKg: decimalAsTyped(edited?.bagKg ?? USUAL_BAG_KG),
      bagPrice: String(edited?.bagPrice ?? ''),
    },
  });
}
