import { z } from 'zod';

export const CONTENT_NAMES = ['airports', 'endorsements'] as const;
export type ContentName = (typeof CONTENT_NAMES)[number];

/** Of the JSON, uncompressed. */
export const MAX_CONTENT_BYTES: Record<ContentName, number> = {
  airports: 20_000_000,
  endorsements: 2_000_000,
};

/** A version is a day, so that a later one sorts after an earlier one. */
export const contentEditionSchema = z.object({ format: z.number(), version: z.iso.date() });
export type ContentEdition = z.infer<typeof contentEditionSchema>;

const offerSchema = contentEditionSchema.extend({ bytes: z.number() });
export type ContentOffer = z.infer<typeof offerSchema>;

/** `GET /content/version`: what `/content/airports` and `/content/endorsements` now hold. */
export const contentVersionsSchema = z.object({
  demo: z.boolean(),
  airports: offerSchema,
  endorsements: offerSchema,
});
