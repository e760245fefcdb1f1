import Camera from 'lucide-react-native/icons/camera';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { Column, IconTile, TileRow } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

type Props = { to: 'Diagnose' | 'Npk' | 'Trace' | 'Ask'; icon: LucideIcon };

function Shortcut({ to, icon }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconTile
      icon={icon}
      label={t(`home.shortcuts.${to}`)}
      onPress={() => navigation.navigate(to)}
      wide
    />
  );
}

export function Shortcuts(): ReactElement {
  return (
    <Column gap="sm">
      <TileRow>
        <Shortcut to="Diagnose" icon={Camera} />
        <Shortcut to="Ask" icon={MessageCircleQuestion} />
      </TileRow>
      <TileRow>
        <Shortcut to="Npk" icon={FlaskConical} />
        <Shortcut to="Trace" icon={QrCode} />
      </TileRow>
    </Column>
  );
}
