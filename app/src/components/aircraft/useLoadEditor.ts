import {
  loadFields,
  loadForm,
  weightAndBalance,
  applyLoadFields,
  type WeighedAircraft,
  type LoadFields,
  type LoadingScenario,
} from '@preflight/core/loading';
import { useState } from 'react';
import { scenarioSaved } from '@store/aircraft';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';

export type LoadEditor = ReturnType<typeof useLoadEditor>;

/** Weighs a loading and saves it as it is typed. */
export function useLoadEditor(aircraft: WeighedAircraft, scenario: LoadingScenario) {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const [draft, setDraft] = useState({ units, typed: {} as Partial<LoadFields> });
  // What was typed in other units is shown again from the saved loading.
  const typed = draft.units === units ? draft.typed : {};

  // The saved loading fills whatever has not been typed, such as a station added meanwhile.
  const saved = loadFields(aircraft, scenario, units);
  const fields = { ...saved, ...typed, weights: { ...saved.weights, ...typed.weights } };
  const { data: load, error } = loadForm(aircraft, units, scenario).safeParse(fields);

  const change = (changed: Partial<LoadFields>) => {
    const next = { ...fields, ...changed };
    setDraft({ units, typed: next });
    dispatch(scenarioSaved(applyLoadFields(aircraft, scenario, next, units)));
  };

  return {
    fields,
    load,
    balance: load && weightAndBalance(aircraft, load, units),
    /** By station id, `fuelGal` or `burnGal`. */
    errorOf: (key: string) => error?.issues.find(({ path }) => path.includes(key))?.message,
    setWeight: (id: string, text: string) => change({ weights: { ...fields.weights, [id]: text } }),
    change,
  };
}
