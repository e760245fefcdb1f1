import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { InputBox } from '../inputs/InputBox';

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

export type SelectLook = {
  icon?: LucideIcon;
  /** Round, to sit beside chips or a search bar as a filter. */
  round?: boolean;
  invalid?: boolean;
};

type Props = SelectLook & { text: string; isBlank: boolean };

export function SelectFace({ text, isBlank, icon, round, invalid }: Props): ReactElement {
  return (
    <InputBox aria-hidden round={round} invalid={invalid} style={styles.face}>
      {icon && <Icon icon={icon} size="sm" />}
      <Text
        variant={round ? 'bodyMedium' : 'body'}
        color={isBlank ? 'inkFaint' : 'ink'}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </Text>
      <Icon icon={ChevronDown} size="sm" color="inkSoft" />
    </InputBox>
  );
}

const styles = StyleSheet.create({
  face: { paddingRight: space.md },
  text: { flexGrow: 1, flexShrink: 1 },
});
