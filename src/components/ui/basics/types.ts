import type { LucideIcon } from 'lucide-react-native';

/** Something the user can do, which a part draws as a button or a link. */
export type Action = { label: string; icon?: LucideIcon; onPress(): void };

export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  icon?: LucideIcon;
};
