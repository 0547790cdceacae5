import { checklistSchema, checksAfterEdit, type Checklist } from '@preflight/core/checklists';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@store/index';
import { persisted } from '@store/storage/persisted';
import { putById } from '@store/putById';

const schema = z.object({
  list: z.array(checklistSchema),
  /** The ids of the checked items, by checklist. */
  runs: z.record(z.string(), z.array(z.string())).default({}),
  /** The checklist opened last, which the kneeboard shows. */
  activeId: z.string().nullable().default(null),
});

const initialState: z.infer<typeof schema> = { list: [], runs: {}, activeId: null };

const slice = createSlice({
  name: 'checklists',
  initialState,
  reducers: {
    checklistSaved({ list, runs }, { payload: saved }: PayloadAction<Checklist>) {
      const before = list.find(({ id }) => id === saved.id);
      if (before) runs[saved.id] = checksAfterEdit(before, saved, runs[saved.id] ?? []);
      putById(list, saved);
    },
    checklistDeleted(state, { payload: id }: PayloadAction<string>) {
      state.list = state.list.filter((checklist) => checklist.id !== id);
      delete state.runs[id];
      if (state.activeId === id) state.activeId = null;
    },
    checklistOpened(state, { payload: id }: PayloadAction<string>) {
      state.activeId = id;
    },
    itemToggled({ runs }, { payload }: PayloadAction<{ checklistId: string; itemId: string }>) {
      const checked = new Set(runs[payload.checklistId]);
      if (!checked.delete(payload.itemId)) checked.add(payload.itemId);
      runs[payload.checklistId] = [...checked];
    },
    runReset({ runs }, { payload: id }: PayloadAction<string>) {
      delete runs[id];
    },
  },
});

export const { checklistSaved, checklistDeleted, checklistOpened, itemToggled, runReset } =
  slice.actions;
export const reducer = persisted(slice.reducer, { name: 'checklists', schema });

const NOTHING_CHECKED: string[] = [];

export const selectChecklists = (state: RootState): Checklist[] => state.checklists.list;

export const selectChecklist = (state: RootState, id: string | null | undefined) =>
  state.checklists.list.find((checklist) => checklist.id === id);

export const selectActiveChecklist = (state: RootState) =>
  selectChecklist(state, state.checklists.activeId);

export const selectChecked = (state: RootState, checklistId: string) =>
  state.checklists.runs[checklistId] ?? NOTHING_CHECKED;
