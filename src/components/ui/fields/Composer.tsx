import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { size, space } from '@/theme';

import { IconButton } from '../basics/IconButton';
import { Input } from '../inputs/Input';
import { Column, Row } from '../layout/Flex';

import { FaultLine } from './FaultLine';
import { useTypedField } from './useTypedField';

import type { Binding } from './types';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

const MAX_HEIGHT = 120;

type Props<Values extends FieldValues, Output> = Binding<Values, Output> & {
  /** The placeholder, and the field's name for screen readers. */
  label: string;
  onSend(): void;
  busy?: boolean;
  /** Lets a message with no text go, when it has photos. */
  canSendBlank?: boolean;
  /** Before the input: an `IconButton` that adds a photo. */
  leading?: ReactNode;
};

/** A message box that grows with its text. It belongs in a page's footer. */
export function Composer<Values extends FieldValues, Output>({
  control,
  name,
  label,
  onSend,
  busy,
  canSendBlank,
  leading,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { input, fault } = useTypedField({ control, name });
  const [textHeight, setTextHeight] = useState(0);
  const minHeight = Math.min(
    Math.max(input.value ? textHeight : 0, size.touch),
    MAX_HEIGHT,
  );
  return (
    <Column gap="sm">
      <FaultLine fault={fault} />
      <Row gap="xs" style={[styles.row, Boolean(leading) && styles.withLeading]}>
        {leading}
        <Column fill>
          <Input
            {...input}
            aria-label={label}
            placeholder={label}
            invalid={fault !== undefined}
            multiline
            round
            // A browser starts at two lines and doesn't grow; a phone takes this as a cap.
            numberOfLines={Platform.select({ web: 1 })}
            onContentSizeChange={event =>
              setTextHeight(event.nativeEvent.contentSize.height)
            }
            style={{ minHeight, maxHeight: MAX_HEIGHT }}
          />
        </Column>
        <IconButton
          variant="brand"
          icon={SendHorizontal}
          label={t('common.send')}
          busy={busy}
          disabled={!canSendBlank && input.value.trim() === ''}
          onPress={onSend}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', marginVertical: -space.xs, marginRight: -space.sm },
  withLeading: { marginLeft: -space.md },
});
