import { z } from 'zod';

export const documentIdSchema = z.string().regex(/^[\w-]{1,128}$/);
