import { z } from 'zod';
import { idSchema } from '../schemas';

export const byIdSchema = z.object({ id: idSchema });
export const doneSchema = z.object({});
export const redirectSchema = z.object({ url: z.string() });
