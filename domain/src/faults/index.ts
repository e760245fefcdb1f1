export type FaultValues = Record<string, string | number>;

export type Fault = { key: string; values: FaultValues };

/** What reading a person's input gives: the value, or why there is none. */
export type Parsed<T> = { ok: true; value: T } | { ok: false; fault: string };

/** A reason as one string, a translation key with its values, so any layer can carry it. */
export function fault(key: string, values?: FaultValues): string {
  return values ? `${key} ${JSON.stringify(values)}` : key;
}

/** Null for a message that `fault` didn't make, such as a library's own. */
export function readFault(message: string): Fault | null {
  const match = /^(\w+(?:\.\w+)+)(?: (\{.*\}))?$/s.exec(message);
  return match && { key: match[1], values: JSON.parse(match[2] ?? '{}') };
}

export function accepted<T>(value: T): Parsed<T> {
  return { ok: true, value };
}

export function refused(key: string, values?: FaultValues): Parsed<never> {
  return { ok: false, fault: fault(key, values) };
}
