import type { Callable } from './callable';
import type { Holding } from './holdings';
import type { Page } from './pages/page';
import type { Services } from './services';
import type { Trigger } from './trigger';

export type Job = {
  /** In cron's form, by Vietnam's clock. */
  schedule: string;
  /** May be cut short and run again, so it pages and repeats safely. */
  run(context: Context): Promise<void>;
};

/** All that one folder adds to the server. */
export type Feature = {
  callables?: Callable[];
  triggers?: Record<string, Trigger>;
  jobs?: Record<string, Job>;
  pages?: Page[];
  holdings?: Holding[];
};

/** What every handler is given: the services, and what all the features hold. */
export type Context = Services & { holdings: Holding[] };
