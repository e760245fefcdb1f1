import { NUTRIENTS } from '@duocmua/domain/npk';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FaultLine, InputField, Row } from '@/components/ui';

import type { TypedGrade } from '@duocmua/domain/npk';
import type { ReactElement } from 'react';

type WithGrade = { grade: TypedGrade };

function SumFault(): ReactElement {
  const { grade } = useFormState<WithGrade>({ name: 'grade' }).errors;
  return <FaultLine fault={(grade?.root ?? grade)?.message} />;
}

/** The three percentages of the form above it, side by side as on a bag. */
export function GradeFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<WithGrade>();
  return (
    <Column gap="xs">
      <Row>
        {NUTRIENTS.map(nutrient => (
          <InputField
            key={nutrient}
            fill
            selectTextOnFocus
            control={control}
            name={`grade.${nutrient}`}
            label={t(`npk.nutrient.${nutrient}`)}
            inputMode="decimal"
            placeholder="0"
            suffix="%"
          />
        ))}
      </Row>
      <SumFault />
    </Column>
  );
}
