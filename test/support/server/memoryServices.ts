import type { Bucket, Clock } from '../../../functions/src/core';

export type SettableClock = Clock & {
  set(time: number | string): void;
  advance(ms: number): void;
};

export type Outbox<Message> = { sent: Message[]; send(message: Message): Promise<void> };

/** Stands still until it is moved. */
export function settableClock(): SettableClock {
  let now = Date.now();
  return {
    now: () => now,
    set(time) {
      now = new Date(time).getTime();
    },
    advance(ms) {
      now += ms;
    },
  };
}

export function outbox<Message>(): Outbox<Message> {
  const sent: Message[] = [];
  return {
    sent,
    async send(message) {
      sent.push(message);
    },
  };
}

export function memoryBucket(): Bucket & { files: Map<string, Buffer> } {
  const files = new Map<string, Buffer>();
  return {
    files,
    async put(key, bytes) {
      files.set(key, bytes);
    },
    get: async key => files.get(key) ?? null,
    async remove(key) {
      files.delete(key);
    },
    list: async prefix => [...files.keys()].filter(key => key.startsWith(prefix)),
  };
}
