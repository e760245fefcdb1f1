/** Singapore, the nearest region to Vietnam. */
export const FUNCTIONS_REGION = 'asia-southeast1';

/** One callable's contract. App and server both take their types from it. */
export type Call<Name extends string = string, Input = unknown, Output = unknown> = {
  name: Name;
  input: Input;
  output: Output;
};

/** The functions deploy as one group, which prefixes their names. */
export function deployedName(name: string): string {
  return `api-${name}`;
}
