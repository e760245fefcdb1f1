import { formatDay, parseDay } from '@duocmua/domain/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { IconButton } from '../basics/IconButton';
import { MonthCalendar } from '../inputs/MonthCalendar';
import { Sheet } from '../overlays/Sheet';

import { TextBox } from './TextBox';
import { useTypedField } from './useTypedField';

import type { FieldProps } from './types';
import type { DayLimits } from '../inputs/MonthCalendar';
import type { Day } from '@duocmua/domain/dates';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

/** Holds text for the `dayField` schema: start it from `formatDay(day)`. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  earliest,
  latest,
  ...caption
}: FieldProps<Values, Output> & DayLimits): ReactElement {
  const { t } = useTranslation();
  const { input, ...framing } = useTypedField({ control, name });
  const [isOpen, setOpen] = useState(false);
  const typed = parseDay(input.value);
  const pick = (day: Day): void => {
    input.onChangeText(formatDay(day));
    setOpen(false);
  };
  return (
    <>
      <TextBox
        {...caption}
        {...input}
        {...framing}
        placeholder={t('ui.date.pattern')}
        // The plain number pads have no slash.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad'}
        after={
          <IconButton
            icon={CalendarDays}
            color="brand"
            label={t('ui.date.open')}
            onPress={() => setOpen(true)}
          />
        }
      />
      <Sheet open={isOpen} title={caption.label} onClose={() => setOpen(false)}>
        <MonthCalendar
          value={typed.ok ? typed.value : null}
          onChange={pick}
          earliest={earliest}
          latest={latest}
        />
      </Sheet>
    </>
  );
}
