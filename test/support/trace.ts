import type { BatchFields, EventFields, Trace } from '@duocmua/domain/trace';

export const RICE: BatchFields = {
  product: 'Gạo ST25',
  area: 'Thới Lai',
  harvestDate: '2027-01-08',
  certifications: ['VietGAP'],
  address: '12 Ấp Thới Thuận',
  areaCode: 'VN-ĐLOR-0273',
  officialCode: '',
  photoUrl: null,
};

export function eventOn(
  date: string,
  type: EventFields['type'],
  more: Partial<EventFields> = {},
): EventFields {
  return { type, date, note: '', pesticide: '', intervalDays: null, ...more };
}

/** A batch as it stands after these events were entered, in this order. */
export function traceWith(events: EventFields[], more: Partial<Trace> = {}): Trace {
  const createdAt = Date.parse('2027-01-08T06:30+07:00');
  return {
    ...RICE,
    id: 'b1',
    code: 'ABCDE23456',
    producerName: 'Tư',
    createdAt,
    eventCount: events.length,
    events: events.map((event, index) => ({
      id: `e${index}`,
      enteredAt: createdAt,
      removedAt: null,
      ...event,
    })),
    corrections: [],
    ...more,
  };
}
