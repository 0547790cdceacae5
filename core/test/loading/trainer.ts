/** An invented four-seater. */
export const TRAINER = {
  id: 'trainer',
  tail: 'N100PF',
  emptyWeightLb: 1700,
  emptyArmIn: 40,
  maxGrossLb: 2550,
  fuelArmIn: 48,
  fuelCapacityGal: 53,
  fuelBurnGph: 9,
  tasKt: 115,
  stations: [
    { id: 'front', name: 'Front seats', armIn: 37 },
    { id: 'rear', name: 'Rear seats', armIn: 73 },
    { id: 'bags', name: 'Baggage', armIn: 95, maxLb: 120 },
  ],
  envelope: [
    [35, 1500],
    [35, 1950],
    [41, 2550],
    [47.3, 2550],
    [47.3, 1500],
  ],
};
