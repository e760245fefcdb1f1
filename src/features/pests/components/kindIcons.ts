import Bug from 'lucide-react-native/icons/bug';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Leaf from 'lucide-react-native/icons/leaf';

import type { Pest } from '@duocmua/domain/pests';
import type { LucideIcon } from 'lucide-react-native';

export const KIND_ICONS: Record<Pest['kind'], LucideIcon> = {
  disease: Leaf,
  pest: Bug,
  nutrition: FlaskConical,
};
