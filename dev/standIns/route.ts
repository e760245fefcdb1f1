export type Log = (line: string) => void;

type Asked = {
  method: string;
  /** What follows the route's prefix. */
  path: string;
  query: URLSearchParams;
  body: string;
};

export type Answer = {
  status: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
};

/** One HTTP stand-in. */
export type Route = (asked: Asked) => Answer | Promise<Answer>;

export function json(value: unknown, status = 200): Answer {
  return {
    status,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(value),
  };
}
