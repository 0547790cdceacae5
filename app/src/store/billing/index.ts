import { entitlementSchema, redeemReplySchema, type Entitlement } from '@preflight/core/api';
import { isProAt, readCode, storeOf } from '@preflight/core/offers';
import { fromIso, type Instant } from '@preflight/core/time';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { accountChanged } from '@store/account';
import { backendChanged } from '@store/connection';
import type { RootState } from '@store/index';
import { persisted } from '@store/storage/persisted';

/** A code as `readCode` gives it, and as the pilot would recognize it. */
const enteredSchema = z.object({ code: z.string(), shown: z.string() });
/** `trouble` is why the last try got no answer. */
const pendingSchema = enteredSchema.extend({ trouble: z.string().optional() });
/** `bought` is Pro that a store gave after this answer, which it replaces on screen. */
const answerSchema = enteredSchema.extend({
  reply: redeemReplySchema,
  bought: entitlementSchema.optional(),
});

const schema = z.object({
  entitlement: entitlementSchema.nullable(),
  /** How far the backend's clock is ahead of the phone's. Pro runs by the backend's. */
  clockOffsetMs: z.number().default(0),
  /** From before a code is sent until it is answered, so that no crash or outage loses it. */
  pending: z.array(pendingSchema).default([]),
  /** Until the pilot has seen them. */
  answers: z.array(answerSchema).default([]),
});

export type EnteredCode = z.infer<typeof enteredSchema>;
export type PendingCode = z.infer<typeof pendingSchema>;
export type Answer = z.infer<typeof answerSchema>;

interface BillingState extends z.infer<typeof schema> {
  /** The text in the code field. */
  draft: string;
  sending: string[];
  /** Whether a code field is on screen, to show an answer as it comes. */
  fieldShown: boolean;
}

const initialState: BillingState = {
  entitlement: null,
  clockOffsetMs: 0,
  pending: [],
  answers: [],
  draft: '',
  sending: [],
  fieldShown: false,
};

const without = <Item extends EnteredCode>(items: Item[], code: string) =>
  items.filter((item) => item.code !== code);

function clearDraftOf(state: BillingState, code: string) {
  const typed = readCode(state.draft);
  if ('code' in typed && typed.code === code) state.draft = '';
}

const grantsPro = ({ reply, bought }: Answer) => reply.outcome === 'granted' || Boolean(bought);

function forgetGrants(state: BillingState) {
  state.answers = state.answers.filter((answer) => !grantsPro(answer));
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
    codeSent(state, { payload }: PayloadAction<EnteredCode>) {
      if (!state.pending.some(({ code }) => code === payload.code)) state.pending.push(payload);
      state.sending.push(payload.code);
    },
    codeUnanswered(state, { payload }: PayloadAction<Required<PendingCode>>) {
      state.sending = state.sending.filter((code) => code !== payload.code);
      state.pending = state.pending.map((item) => (item.code === payload.code ? payload : item));
    },
    codeAnswered(state, { payload }: PayloadAction<Answer>) {
      state.sending = state.sending.filter((code) => code !== payload.code);
      state.pending = without(state.pending, payload.code);
      state.answers = [...without(state.answers, payload.code), payload];
      if (payload.reply.outcome === 'granted') clearDraftOf(state, payload.code);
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
    // Pro belongs to whoever the backend knew this phone as.
    for (const change of [accountChanged, backendChanged]) {
      builder.addCase(change, (state) => {
        state.entitlement = null;
        forgetGrants(state);
      });
    }
  },
});

export const {
  entitlementReceived,
  proLapsed,
  draftChanged,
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
export const selectShowsPro = (state: RootState) => state.billing.answers.some(grantsPro);

/** Pro was running when the backend last answered, and has since lapsed or been renewed. */
export function selectExpiryPassed({ billing }: RootState, now: Instant): boolean {
  const { active, expiresAt } = billing.entitlement ?? {};
  return Boolean(active && expiresAt && fromIso(expiresAt) <= now + billing.clockOffsetMs);
}
