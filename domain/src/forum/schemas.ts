import { z } from 'zod';

import { fault } from '../faults';
import { cropField, textField } from '../validation';

import { FORUM_LIMITS } from './posts';

export const topicSchema = z.object({
  title: textField(FORUM_LIMITS.title),
  body: textField(FORUM_LIMITS.body),
  crop: cropField,
});

type Written<Photo> = { body: string; photos: Photo[] };

/** A reply needs some text or a photo. */
export function replySchema<Photo>(
  photos: z.ZodType<Photo[], Photo[]>,
): z.ZodType<Written<Photo>, Written<Photo>> {
  return z
    .object({ body: textField(FORUM_LIMITS.reply), photos })
    .refine(reply => reply.body !== '' || reply.photos.length > 0, {
      error: fault('validation.required'),
      path: ['body'],
    });
}
