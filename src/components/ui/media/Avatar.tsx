import UserRound from 'lucide-react-native/icons/user-round';

import { radius, size } from '@/theme';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

import { RemotePhoto } from './RemotePhoto';

import type { ReactElement } from 'react';

type Props = {
  /** Null for a guest or a former member. */
  name: string | null;
  url?: string | null;
  size?: keyof typeof size.avatar;
};

/** Vietnamese people go by the last word of their name. */
function initialOf(name: string): string {
  const [letter = ''] = name.trim().split(/\s+/).pop() ?? '';
  return letter.toUpperCase();
}

export function Avatar({ name, url, size: step = 'md' }: Props): ReactElement {
  const side = size.avatar[step];
  const placeholder = name ? (
    <Text
      variant={step === 'xl' ? 'headline' : 'heading'}
      color="brand"
      allowFontScaling={false}
    >
      {initialOf(name)}
    </Text>
  ) : (
    <Icon icon={UserRound} size={side / 2} color="inkSoft" />
  );
  return (
    <RemotePhoto
      url={url}
      placeholder={placeholder}
      style={{ width: side, height: side, borderRadius: radius.round }}
    />
  );
}
