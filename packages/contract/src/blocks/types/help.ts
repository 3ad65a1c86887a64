import { z } from 'zod';
import { webUrl } from '../../primitives.ts';
import { defineBlock } from '../define.ts';

const contact = z.object({
  label: z.string(),
  phone: z
    .string()
    .regex(/^[\d +]+$/)
    .optional(),
  url: webUrl.optional(),
});

/** Whom to call in an emergency or a crisis. */
export const help = defineBlock({
  payload: z.object({
    kind: z.enum(['crisis', 'emergency', 'poison']).optional(),
    headline: z.string().optional(),
    text: z.string(),
    contacts: z.array(contact),
  }),
  icon: 'life-buoy',
  parts: ({ headline, text, contacts }) => [
    { type: 'text', text: headline ? `**${headline}** ${text}` : text },
    { type: 'facts', facts: contacts.map(({ label, phone, url }) => ({ label, value: phone ?? url ?? '' })) },
  ],
});
