import {
  loadFields,
  loadForm,
  weightAndBalance,
  applyLoadFields,
  type Aircraft,
  type LoadFields,
  type LoadingScenario,
} from '@preflight/core/loading';
import { useMemo, useState } from 'react';
import { scenarioSaved } from '@store/aircraft';
import { useAppDispatch } from '@store/hooks';

export type LoadEditor = ReturnType<typeof useLoadEditor>;

/** Weighs a loading and saves it as it is typed. */
export function useLoadEditor(aircraft: Aircraft, scenario: LoadingScenario) {
  const dispatch = useAppDispatch();
  const schema = useMemo(() => loadForm(aircraft), [aircraft]);
  const [typed, setTyped] = useState<Partial<LoadFields>>({});

  // The saved loading fills whatever has not been typed, such as a station added meanwhile.
  const saved = loadFields(aircraft, scenario);
  const fields = { ...saved, ...typed, weights: { ...saved.weights, ...typed.weights } };
  const { data: load, error } = schema.safeParse(fields);

  const change = (changed: Partial<LoadFields>) => {
    const next = { ...fields, ...changed };
    setTyped(next);
    dispatch(scenarioSaved(applyLoadFields(aircraft, scenario, next)));
  };

  return {
    fields,
    load,
    balance: load && weightAndBalance(aircraft, load),
    /** By station id, or `fuelGal`. */
    errorOf: (key: string) => error?.issues.find(({ path }) => path.includes(key))?.message,
    setWeight: (id: string, text: string) => change({ weights: { ...fields.weights, [id]: text } }),
    setFuel: (fuelGal: string) => change({ fuelGal }),
  };
}
