import type { z } from 'zod';
import { tripFields } from './request.ts';

/** What "About me" says of every trip. The form starts from it. */
export const tripLikesSchema = tripFields.pick({ interests: true, diets: true, littleWalking: true });
export type TripLikes = z.infer<typeof tripLikesSchema>;
