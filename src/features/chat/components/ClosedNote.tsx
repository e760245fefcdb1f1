import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';
import { useBlockOption } from '@/features/moderation';

import type { Person } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

/** In the message box's place, where the other person has left or is blocked. */
export function ClosedNote({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const { option } = useBlockOption(person);
  return (
    <Note
      tone="grey"
      text={t(person.id ? 'chat.blocking' : 'chat.hasLeft')}
      action={option}
    />
  );
}
