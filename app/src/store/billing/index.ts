import {
  entitlementSchema,
  redeemReplySchema,
  type Account,
  type Entitlement,
} from '@preflight/core/api';
import { findCodes, isProAt, storeOf } from '@preflight/core/offers';
import { fromIso, type Instant } from '@preflight/core/time';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { accountChanged, selectMoveDeclined } from '@store/account';
import { backendChanged } from '@store/connection';
import type { RootState } from '@store/index';
import { persisted } from '@store/storage/persisted';

/** A code as `findCodes` gives it, and as the pilot would recognize it. */
const enteredSchema = z.object({ code: z.string(), shown: z.string() });
const pendingSchema = enteredSchema.extend({
  /** All that was pasted, where it may hold another code than the likeliest. */
  text: z.string().optional(),
  /** Why the last try got no final answer. */
  trouble: z.string().optional(),
});
/** `bought` is Pro that a store gave after this answer, which it replaces on screen. */
const answerSchema = enteredSchema.extend({
  reply: redeemReplySchema,
  bought: entitlementSchema.optional(),
});

/** The codes that one owner, the install or an account, has entered on this phone. */
const ownerCodesSchema = z.object({
  /** The text in the code field. */
  draft: z.string().default(''),
  /** Codes with no answer yet. Each is stored before it is sent, so no crash or outage loses it. */
  pending: z.array(pendingSchema).default([]),
});

/** The owner while no account is signed in. */
export const INSTALL = 'install';

const schema = ownerCodesSchema.extend({
  /** The owner of `draft` and `pending`. Release 1.0 did not store it, so `openStore` sets it. */
  owner: z.string().optional(),
  /** The codes of the other owners, kept until they sign in again. */
  parked: z.record(z.string(), ownerCodesSchema).default({}),
  entitlement: entitlementSchema.nullable(),
  /** How far the backend's clock is ahead of the phone's. Pro runs by the backend's. */
  clockOffsetMs: z.number().default(0),
  /** Answers to codes, kept until the pilot has seen them. */
  answers: z.array(answerSchema).default([]),
});

type OwnerCodes = z.infer<typeof ownerCodesSchema>;
type EnteredCode = z.infer<typeof enteredSchema>;
export type PendingCode = z.infer<typeof pendingSchema>;
export type Answer = z.infer<typeof answerSchema>;

interface BillingState extends z.infer<typeof schema> {
  sending: string[];
  /** Whether a code field is on screen, to show an answer as it comes. */
  fieldShown: boolean;
}

const initialState: BillingState = {
  ...schema.parse({ entitlement: null }),
  sending: [],
  fieldShown: false,
};

const without = <Item extends EnteredCode>(items: Item[], code: string) =>
  items.filter((item) => item.code !== code);

const noCodes = (): OwnerCodes => ({ draft: '', pending: [] });

export const isPending = ({ pending }: OwnerCodes, code?: string) =>
  pending.some((item) => item.code === code);

function draftCode({ draft }: OwnerCodes) {
  const typed = findCodes(draft);
  return 'code' in typed ? typed.code : undefined;
}

const unsentDraft = (codes: OwnerCodes) =>
  isPending(codes, draftCode(codes)) ? '' : codes.draft.trim();

function clearDraftOf(codes: OwnerCodes, code: string) {
  if (draftCode(codes) === code) codes.draft = '';
}

/** Puts the last owner's codes aside, and brings back the next owner's. */
function changeOwner(state: BillingState, account: Account | null) {
  const next = account?.id ?? INSTALL;
  const { owner = next, draft, pending } = state;
  state.owner = next;
  if (owner === next) return;
  const codes = state.parked[next] ?? noCodes();
  // A pilot may type a code and then sign in to redeem it. Only a tap spends it.
  state.draft = codes.draft || (owner === INSTALL ? unsentDraft(state) : '');
  state.pending = codes.pending;
  state.answers = [];
  delete state.parked[next];
  if (draft || pending.length > 0) state.parked[owner] = { draft, pending };
}

const grantsPro = ({ reply, bought }: Answer) => reply.outcome === 'granted' || Boolean(bought);

function forgetGrants(state: BillingState) {
  state.answers = state.answers.filter((answer) => !grantsPro(answer));
}

/** For when the cached entitlement was another owner's, or another backend's. */
function replaceEntitlement(state: BillingState, next?: Entitlement) {
  state.entitlement = next ?? null;
  forgetGrants(state);
}

/** An app store never reports a code's outcome, so a new subscription counts as its success. */
function noteStorePurchase(state: BillingState, next: Entitlement) {
  const last = state.answers.at(-1);
  const isNew = !state.entitlement?.active || state.entitlement.expiresAt !== next.expiresAt;
  if (!last || last.reply.outcome === 'granted' || !isNew || !storeOf(next)) return;
  last.bought = next;
  clearDraftOf(state, last.code);
}

const slice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    entitlementReceived: {
      prepare: (payload: Entitlement) => ({ payload, meta: { at: Date.now() } }),
      reducer(state, { payload, meta }: PayloadAction<Entitlement, string, { at: Instant }>) {
        if (payload.active) noteStorePurchase(state, payload);
        else forgetGrants(state);
        state.entitlement = payload;
        state.clockOffsetMs = payload.asOf ? fromIso(payload.asOf) - meta.at : 0;
      },
    },
    proLapsed(state) {
      if (state.entitlement) state.entitlement.active = false;
      forgetGrants(state);
    },
    draftChanged(state, { payload }: PayloadAction<string>) {
      state.draft = payload;
    },
    ownerKnown(state, { payload }: PayloadAction<Account | null>) {
      changeOwner(state, payload);
    },
    codesMoved(state, { payload: { from, to } }: PayloadAction<{ from: string; to: string }>) {
      const source = state.parked[from];
      if (!source) return;
      const target = to === state.owner ? state : (state.parked[to] ??= noCodes());
      target.pending.push(...source.pending.filter(({ code }) => !isPending(target, code)));
      target.draft ||= source.draft;
      delete state.parked[from];
    },
    codeSent(state, { payload }: PayloadAction<PendingCode>) {
      if (!isPending(state, payload.code)) state.pending.push(payload);
      state.sending.push(payload.code);
    },
    codeUnanswered(state, { payload }: PayloadAction<PendingCode>) {
      state.sending = state.sending.filter((code) => code !== payload.code);
      state.pending = state.pending.map((item) => (item.code === payload.code ? payload : item));
    },
    codeAnswered(state, { payload }: PayloadAction<Answer>) {
      state.sending = state.sending.filter((code) => code !== payload.code);
      state.pending = without(state.pending, payload.code);
      state.answers = [...without(state.answers, payload.code), payload];
      if (payload.reply.outcome !== 'granted') return;
      for (const codes of [state, ...Object.values(state.parked)])
        clearDraftOf(codes, payload.code);
    },
    codeDiscarded(state, { payload: code }: PayloadAction<string>) {
      state.pending = without(state.pending, code);
      clearDraftOf(state, code);
    },
    fieldShownChanged(state, { payload }: PayloadAction<boolean>) {
      state.fieldShown = payload;
    },
    answersSeen(state) {
      if (state.answers.length > 0) state.answers = [];
    },
  },
  extraReducers(builder) {
    builder
      .addCase(accountChanged, (state, { payload }) => {
        const signedOut = payload ? undefined : state.entitlement?.ifSignedOut;
        changeOwner(state, payload);
        replaceEntitlement(state, signedOut);
      })
      .addCase(backendChanged, (state) => replaceEntitlement(state));
  },
});

export const {
  entitlementReceived,
  proLapsed,
  draftChanged,
  ownerKnown,
  codesMoved,
  codeSent,
  codeUnanswered,
  codeAnswered,
  codeDiscarded,
  fieldShownChanged,
  answersSeen,
} = slice.actions;

export const reducer = persisted(slice.reducer, { name: 'billing', schema });

export const selectEntitlement = (state: RootState) => state.billing.entitlement ?? undefined;
export const selectIsPro = (state: RootState) =>
  isProAt(selectEntitlement(state), Date.now() + state.billing.clockOffsetMs);
export const selectBilling = (state: RootState) => state.billing;
export const selectHasUnsentCode = (state: RootState) => unsentDraft(state.billing) !== '';
export const selectShowsPro = (state: RootState) => state.billing.answers.some(grantsPro);

/** The install's Pro, while the account could take it and the pilot has not said whose it is. */
export function selectUndecidedPro(state: RootState) {
  const pro = selectEntitlement(state)?.onInstall;
  return pro?.movable === 'none' || selectMoveDeclined(state) ? undefined : pro;
}

/** Pro was running when the backend last answered, and has since lapsed or been renewed. */
export function selectExpiryPassed({ billing }: RootState, now: Instant): boolean {
  const { active, expiresAt } = billing.entitlement ?? {};
  return Boolean(active && expiresAt && fromIso(expiresAt) <= now + billing.clockOffsetMs);
}
