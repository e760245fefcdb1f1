import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Droplets from 'lucide-react-native/icons/droplets';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';

import type { Tone } from '@/theme';
import type { Finding } from '@duocmua/domain/weather';
import type { LucideIcon } from 'lucide-react-native';

type Advice = { icon: LucideIcon; tone: Tone; title: string; text: string };

const LOOKS = {
  rain: { icon: CloudRain, tone: 'amber' },
  wind: { icon: Wind, tone: 'amber' },
  humidity: { icon: Droplets, tone: 'amber' },
  unknown: { icon: CircleHelp, tone: 'grey' },
  clear: { icon: CircleCheck, tone: 'green' },
} as const;

/** The findings in words. All is called well only when every rule could be judged. */
export function useAdvice(findings: Finding[]): Advice[] {
  const { t } = useTranslation();
  const format = useFormat();
  const say = (topic: keyof typeof LOOKS, detail = ''): Advice => ({
    ...LOOKS[topic],
    title: t(`weather.advice.${topic}.title`, { detail }),
    text: t(`weather.advice.${topic}.text`, { detail }),
  });

  const advice = findings.flatMap(({ rule, state, figure }) =>
    state === 'warns' ? say(rule, format.number(figure, 2)) : [],
  );
  const missing = findings.flatMap(({ rule, state }) =>
    state === 'unknown' ? t(`weather.measures.${rule}`).toLowerCase() : [],
  );
  if (missing.length > 0) {
    advice.push(say('unknown', missing.join(', ')));
  }
  return advice.length > 0 ? advice : [say('clear')];
}
