import { COMMON_GRADES, NUTRIENTS } from '@duocmua/domain/npk';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui';

import type { MixForm } from '../hooks/useMixForm';
import type { Grade, TypedGrade } from '@duocmua/domain/npk';
import type { ReactElement } from 'react';

const labelOf = ({ n, p, k }: Grade | TypedGrade): string => [n, p, k].join('-');

const OPTIONS = COMMON_GRADES.map(labelOf).map(label => ({ value: label, label }));

export function CommonGrades({
  form: { control, setValue },
}: {
  form: MixForm;
}): ReactElement {
  const { t } = useTranslation();
  const typed = useWatch({ control, name: 'grade' });
  const choose = (label: string): void =>
    label
      .split('-')
      .forEach((percent, index) => setValue(`grade.${NUTRIENTS[index]}`, percent));
  return (
    <ChipGroup
      label={t('npk.commonGrades')}
      options={OPTIONS}
      selected={[labelOf(typed)]}
      onPress={choose}
    />
  );
}
