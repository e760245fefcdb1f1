import { isBuiltIn, kgDecimals, NUTRIENTS, usedIn } from '@duocmua/domain/npk';
import { useTranslation } from 'react-i18next';

import { joinFacts, useFormat } from '@/i18n';

import type { Grade, Mix } from '@duocmua/domain/npk';

type MixWords = {
  name(name: string): string;
  grade(grade: Grade): string;
  /** A mass within a mix, as finely as its size calls for. */
  kg(kg: number, mix: Mix): string;
  title(mix: Mix): string;
  recipe(mix: Mix): string;
};

export function useMixWords(): MixWords {
  const { t } = useTranslation();
  const format = useFormat();
  const words: MixWords = {
    name: name => (isBuiltIn(name) ? t(`npk.builtIn.${name}`) : name),
    grade: grade =>
      NUTRIENTS.map(nutrient => format.number(grade[nutrient], 2)).join('-'),
    kg: (kg, { totalKg }) => `${format.number(kg, kgDecimals(totalKg))}\u00a0kg`,
    title: mix => `NPK ${words.grade(mix.target)} · ${words.kg(mix.totalKg, mix)}`,
    recipe: mix =>
      joinFacts(
        ...usedIn({
          inputs: [...mix.inputs, { name: t('npk.filler'), kg: mix.fillerKg }],
        }).map(({ name, kg }) => `${words.name(name)} ${words.kg(kg, mix)}`),
      ),
  };
  return words;
}
