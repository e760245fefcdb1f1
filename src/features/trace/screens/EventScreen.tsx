import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/features/shell';

import { EventForm } from '../components/EventForm';
import { FoundBatch } from '../components/FoundBatch';
import { useLookup } from '../hooks/useLookup';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function EventScreen({ route }: ScreenProps<'BatchEvent'>): ReactElement {
  const { t } = useTranslation();
  const { code, eventId } = route.params;
  const lookup = useLookup(code);
  return (
    <>
      <StackHeader title={t(eventId ? 'trace.editEvent' : 'trace.addEvent')} />
      <FoundBatch state={lookup} ownerOnly>
        {trace => {
          const event = trace.events.find(({ id }) => id === eventId);
          return <EventForm key={event?.id ?? trace.id} trace={trace} event={event} />;
        }}
      </FoundBatch>
    </>
  );
}
