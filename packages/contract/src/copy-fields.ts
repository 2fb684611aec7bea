// What an account and a person remember of copies.
import * as z from 'zod';
import { idSchema, instantSchema, sealedSchema } from './fields';

export const madeCopySchema = z.object({
  madeAt: instantSchema,
  /** Digests of the rows that it was made from, joined by dots. The app tells from them whether the copy is out of date. */
  mark: z
    .string()
    .max(16_384)
    .regex(/^[\w.-]+$/),
});

/** `review`: all has arrived, and waits for the owner to resume it. */
export const MOVE_STAGES = ['arriving', 'review', 'done'] as const;

export const moveSchema = z.object({
  /** Stands for the vault that is being brought in, and tells the server nothing of it. */
  id: idSchema,
  stage: z.enum(MOVE_STAGES),
  /** Which copy it came from, the deputies still to ask, and what the owner should know. */
  encRecord: sealedSchema(1024 * 1024),
});

export type MadeCopy = z.infer<typeof madeCopySchema>;
export type Move = z.infer<typeof moveSchema>;
