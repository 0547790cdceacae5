import {
  historyChangesReplySchema,
  historyDownloadReplySchema,
  historyUploadReplySchema,
  type SavedBriefing,
} from '@preflight/core/api';
import { MINUTE } from '@preflight/core/time';
import { z } from 'zod';
import { callAsInstall, postAsInstall } from './install';

/** The history that the backend holds for one account. */
export function remoteHistory(userId: string) {
  const post = <Reply>(verb: string, body: object, reply: z.ZodType<Reply>, timeoutMs?: number) =>
    postAsInstall(`/history/${verb}`, { userId, ...body }, reply, timeoutMs);
  return {
    changes: (after: number) =>
      callAsInstall({
        path: '/history/changes',
        query: { userId, after },
        reply: historyChangesReplySchema,
      }),
    remove: (ids: string[]) => post('delete', { ids }, z.unknown()),
    upload: (briefings: SavedBriefing[]) =>
      post('upload', { briefings }, historyUploadReplySchema, MINUTE),
    download: (ids: string[]) => post('download', { ids }, historyDownloadReplySchema, MINUTE),
  };
}
