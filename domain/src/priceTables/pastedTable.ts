import { z } from 'zod';

import { fault } from '../faults';

// Not trimmed: empty rows at the top count towards the row numbers.
export const pastedTableSchema = z.object({
  text: z.string().regex(/\S/, fault('validation.required')),
});
