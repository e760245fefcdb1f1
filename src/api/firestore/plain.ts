type Snapshot = { id: string; data(): object | undefined };

function plain(value: unknown): unknown {
  if (Array.isArray(value)) {
    return value.map(plain);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if ('toMillis' in value && typeof value.toMillis === 'function') {
    return value.toMillis();
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, plain(field)]),
  );
}

/** A document as JSON, with its id and with times in ms; null when there is none. */
export function fromSnapshot<T>(snapshot: Snapshot): T | null {
  const data = snapshot.data();
  return data ? (plain({ ...data, id: snapshot.id }) as T) : null;
}
