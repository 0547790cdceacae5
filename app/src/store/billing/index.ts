import {
  entitlementSchema,
  redeemReplySchema,
  type Entitlement,
  type RedeemReply,
} from '@preflight/core/api';
import { isProAt, readCode } from '@preflight/core/offers';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { accountChanged } from '@store/account';
import { demoChanged } from '@store/connection';
import type { RootState } from '@store/index';
import { persisted } from '@store/persistence/persisted';

/** A code as `readCode` gives it, and as the pilot would recognize it. */
export interface EnteredCode {
  code: string;
  shown: string;
}

export interface PendingCode extends EnteredCode {
  /** Why the last try got no answer. */
  trouble?: string;
}

export interface Answer extends EnteredCode {
  reply: RedeemReply;
}

interface BillingState {
  entitlement: Entitlement | null;
  /** From before a code is sent until it is answered, so that no crash or outage loses it. */
  pending: PendingCode[];
  /** Until the pilot has seen them. */
  answers: Answer[];
  /** The text in the code field. */
  draft: string;
  sending: string[];
  /** Whether a code field is on screen, to show an answer as it comes. */
  fieldShown: boolean;
}

const initialState: BillingState = {
  entitlement: null,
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

function forgetGrants(state: BillingState) {
  state.answers = state.answers.filter(({ reply }) => reply.outcome !== 'granted');
}

const slice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    entitlementReceived(state, { payload }: PayloadAction<Entitlement>) {
      state.entitlement = payload;
      if (!payload.active) forgetGrants(state);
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
      if (payload.reply.outcome !== 'granted') return;
      state.entitlement = payload.reply.entitlement;
      clearDraftOf(state, payload.code);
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
    for (const change of [accountChanged, demoChanged]) {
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

const enteredSchema = z.object({ code: z.string(), shown: z.string() });

export const reducer = persisted(slice.reducer, {
  name: 'billing',
  schema: z.object({
    entitlement: entitlementSchema.nullable(),
    pending: z.array(enteredSchema.extend({ trouble: z.string().optional() })).default([]),
    answers: z.array(enteredSchema.extend({ reply: redeemReplySchema })).default([]),
  }),
});

export const selectEntitlement = (state: RootState) => state.billing.entitlement ?? undefined;
export const selectIsPro = (state: RootState) => isProAt(selectEntitlement(state), Date.now());
export const selectBilling = (state: RootState) => state.billing;
