import { earlyRemark } from '@duocmua/domain/trace';
import { useWatch } from 'react-hook-form';

import { Note } from '@/components/ui';

import { useTraceWords } from '../hooks/useTraceWords';

import type { EarlyHarvest } from '@duocmua/domain/trace';
import type { ReactElement } from 'react';
import type { Control, FieldValues } from 'react-hook-form';

type Props<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  check(typed: Input): EarlyHarvest | null;
};

export function IntervalWarning<Input extends FieldValues, Output>({
  control,
  check,
}: Props<Input, Output>): ReactElement | null {
  const remark = earlyRemark(useWatch({ control, compute: check }), useTraceWords());
  return remark && <Note {...remark} />;
}
