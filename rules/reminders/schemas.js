import * as z from 'zod';
import { time } from '../basics/fields.js';

export const reminderChoices = z
  .object({ still_on_site: z.boolean(), not_clocked_in: z.boolean(), clocked_in: z.boolean() })
  .partial();

export const reminderTime = z.object({ time });
