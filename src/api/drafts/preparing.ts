let preparing: Promise<unknown> = Promise.resolve();

/** Runs the work that puts picked photos into a form, which takes seconds on a cheap phone. */
export function whilePreparing(work: () => Promise<void>): Promise<void> {
  const done = work();
  preparing = Promise.allSettled([preparing, done]).then(() => undefined);
  return done;
}

/** A form waits for this before it reads its values, or it would go without its photos. */
export async function photosReady(): Promise<void> {
  await preparing;
}
