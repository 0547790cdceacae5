import { EMPTY_LEDGER, ledgerSchema, type Ledger } from '@preflight/core/alerts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { backendChanged } from '@store/connection';
import type { RootState } from '@store/index';
import { persisted } from '@store/storage/persisted';

const lastCheckSchema = z.object({
  at: z.iso.datetime(),
  /** What it could not check or deliver. */
  troubles: z.array(z.string()),
  watched: z.array(z.string()).optional(),
  offline: z.boolean().optional(),
  /** The alerts that it had to keep back. */
  held: z
    .array(z.object({ title: z.string(), body: z.string(), routeId: z.string().optional() }))
    .optional(),
});

const keptSchema = z.object({
  alertsOn: z.boolean(),
  lastCheck: lastCheckSchema.nullable(),
  ledger: ledgerSchema,
});

interface AlertsState extends z.infer<typeof keptSchema> {
  /** Unknown until the system has been asked. */
  permission?: 'granted' | 'refused';
  runsInBackground?: boolean;
}

const initialState: AlertsState = { alertsOn: false, lastCheck: null, ledger: EMPTY_LEDGER };

const slice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertsSwitched(state, { payload }: PayloadAction<boolean>) {
      state.alertsOn = payload;
      state.lastCheck = null;
    },
    permissionRead(state, { payload }: PayloadAction<AlertsState['permission']>) {
      state.permission = payload;
    },
    backgroundAnswered(state, { payload }: PayloadAction<boolean>) {
      state.runsInBackground = payload;
    },
    ledgerChanged(state, { payload }: PayloadAction<Ledger>) {
      state.ledger = payload;
    },
    checkFinished(state, { payload }: PayloadAction<z.infer<typeof lastCheckSchema>>) {
      state.lastCheck = payload;
    },
  },
  // A demo alert must not silence a real one.
  extraReducers: (builder) =>
    builder.addCase(backendChanged, (state) => {
      state.ledger = EMPTY_LEDGER;
      state.lastCheck = null;
    }),
});

const HAZARD_IDS: Record<string, string> = {
  'tornado or waterspout': 'funnelCloud',
  'funnel cloud': 'funnelCloud',
  'freezing rain': 'freezingRain',
  'freezing drizzle': 'freezingDrizzle',
  'freezing precipitation': 'freezingPrecipitation',
  'volcanic ash': 'ash',
  'wind shear': 'windShear',
  'mountains obscured': 'mountains',
};

/** Version 1 ended a hazard's key with its English name. Left so, its alert would be sent again. */
function toHazardIds(stored: Record<string, unknown>) {
  const ledger = ledgerSchema.default(EMPTY_LEDGER).parse(stored.ledger);
  for (const told of ledger.told)
    told.key = told.key.replace(/[^:]+$/, (name) => HAZARD_IDS[name] ?? name);
  return { ...stored, ledger };
}

export const { alertsSwitched, permissionRead, backgroundAnswered, ledgerChanged, checkFinished } =
  slice.actions;
export const reducer = persisted(slice.reducer, {
  name: 'alerts',
  schema: keptSchema.partial(),
  migrations: [toHazardIds],
});

export const selectAlerts = (state: RootState) => state.alerts;
