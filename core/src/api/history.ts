import { z } from 'zod';

/** Sizes are in characters of JSON. */
export const HISTORY_LIMITS = {
  briefingSize: 2_000_000,
  accountSize: 1_000_000_000,
  accountBriefings: 10_000,
  /** A batch closes at whichever it reaches first, so its last briefing may take it over the size. */
  batchBriefings: 50,
  batchSize: 500_000,
  changes: 500,
};

export const briefingSummarySchema = z.object({
  id: z.uuid().toLowerCase(),
  createdAt: z.iso.datetime(),
  /** The time that the pilot chose, if it was not the time of saving. */
  at: z.iso.datetime().optional(),
  kind: z.enum(['AIRPORT', 'ROUTE']),
  airports: z.array(z.string().max(20)).min(1).max(20),
  goNoGo: z.enum(['GO', 'CAUTION', 'NO_GO', 'INCOMPLETE']),
  /** Something could not be checked. True beside NO_GO too. */
  incomplete: z.boolean(),
  /** Made from a demo backend's data. */
  demo: z.boolean(),
});

/** It never changes once saved. What a later release adds to it is passed on unread. */
export const savedBriefingSchema = briefingSummarySchema
  .extend({
    snapshot: z.record(z.string(), z.unknown()),
    minimums: z.record(z.string(), z.unknown()),
    offline: z.boolean().optional(),
    aiText: z.string().optional(),
  })
  .loose();

/** Every call names the account that it means, in case the phone has since signed in to another. */
const forAccount = z.object({ userId: z.uuid() });
const ids = (most: number) => z.array(briefingSummarySchema.shape.id).min(1).max(most);

export const historyUploadSchema = forAccount.extend({
  briefings: z.array(savedBriefingSchema).min(1).max(HISTORY_LIMITS.batchBriefings),
});
export const historyUploadReplySchema = z.object({
  refused: z.array(z.object({ id: z.string(), reason: z.enum(['too_large', 'full']) })),
});

export const historyDeletionSchema = forAccount.extend({ ids: ids(HISTORY_LIMITS.changes) });

export const historyChangesQuerySchema = forAccount.extend({
  after: z.coerce.number().pipe(z.int32().min(0)).default(0),
});
export const historyChangesReplySchema = z.object({
  saved: z.array(z.object({ id: z.string(), size: z.number() })),
  deleted: z.array(z.string()),
  /** The next call's `after`. */
  revision: z.number(),
  more: z.boolean(),
});

export const historyDownloadSchema = forAccount.extend({ ids: ids(HISTORY_LIMITS.batchBriefings) });
export const historyDownloadReplySchema = z.object({ briefings: z.array(savedBriefingSchema) });

export type BriefingSummary = z.infer<typeof briefingSummarySchema>;
export type SavedBriefing = z.infer<typeof savedBriefingSchema>;
export type HistoryRefusal = z.infer<typeof historyUploadReplySchema>['refused'][number];
export type HistoryChanges = z.infer<typeof historyChangesReplySchema>;
