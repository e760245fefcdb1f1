// A longer fact might not fit on a line of its own.
const MOST_UNBROKEN = 18;

const unbroken = (fact: string): string =>
  fact.length > MOST_UNBROKEN ? fact : fact.replace(/(?<!–) /g, '\u00a0');

/** "Cần Thơ · 2 giờ trước", wrapping between the facts rather than inside one. */
export function joinFacts(...facts: (string | false | 0 | null)[]): string {
  return facts.flatMap(fact => (fact ? unbroken(fact) : [])).join('\u00a0· ');
}
