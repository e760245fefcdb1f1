import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';

import { Input } from './Input';

import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

type Props = Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> & {
  /** The placeholder, and the field's name for screen readers. */
  label: string;
  value: string;
  onChangeText(text: string): void;
};

export function SearchInput({ label, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      round
      before={<Icon icon={Search} size="sm" color="inkSoft" />}
      after={
        input.value !== '' && (
          <IconButton
            icon={X}
            label={t('ui.clearSearch')}
            onPress={() => input.onChangeText('')}
          />
        )
      }
      {...input}
    />
  );
}
