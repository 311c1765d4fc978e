import { z } from 'zod';

/** The body of every 4xx and 5xx reply. `code` is stable and in snake case; `message` is for developers. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
