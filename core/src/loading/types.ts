export interface Station {
  /** Loadings refer to a station by this, so that renaming it keeps its weight. */
  id: string;
  name: string;
  armIn: number;
  maxLb?: number;
}

export type EnvelopePoint = [armIn: number, weightLb: number];

export interface Aircraft {
  id: string;
  tail: string;
  emptyWeightLb: number;
  emptyArmIn: number;
  maxGrossLb: number;
  fuelArmIn: number;
  fuelCapacityGal: number;
  fuelBurnGph: number;
  tasKt: number;
  stations: Station[];
  /** The corners, in order around the edge. */
  envelope: EnvelopePoint[];
}

export interface Load {
  /** Pounds by station id. A station that is left out is empty. */
  weights: Record<string, number>;
  fuelGal: number;
}

/** A load as it is typed. */
export interface LoadFields {
  weights: Record<string, string>;
  fuelGal: string;
}

export interface LoadingScenario extends Load {
  id: string;
  aircraftId: string;
  name: string;
  /** What is typed, while a field is wrong. The figures above are then out of date. */
  unfinished?: LoadFields;
}
