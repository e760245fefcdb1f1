import { z } from 'zod';

import type { DraftPhoto } from '@/api';

/** The photos in a form's schema. The field itself stops at its limit. */
export const draftPhotos = z.array(z.custom<DraftPhoto>());
