import Compare from 'lucide-react-native/icons/arrow-left-right';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';

import type { Translated } from '@duocmua/domain/text';
import type { ReactElement } from 'react';

const ICONS = {
  symptoms: Eye,
  lookAlikes: Compare,
  treatment: Stethoscope,
  prevention: ShieldCheck,
};

type Props = { part: keyof typeof ICONS; text: Translated };

export function PestPart({ part, text }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card icon={ICONS[part]} title={t(`pests.part.${part}`)}>
      <Text selectable>{text[language]}</Text>
    </Card>
  );
}
