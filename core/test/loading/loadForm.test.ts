import { describe, expect, it } from 'vitest';
import { loadFields, loadForm, loadOf, applyLoadFields } from '../../src/loading';
import { TRAINER } from './trainer';

const empty = { id: 'a', aircraftId: TRAINER.id, name: '', weights: {}, fuelGal: 0 };
const typed = (bags, fuelGal = '') => ({
  weights: { front: '340', rear: '', bags },
  fuelGal,
  burnGal: '',
});
const afterTyping = (...steps) =>
  steps.reduce((saved, bags) => applyLoadFields(TRAINER, saved, typed(bags)), empty);

describe('a load being typed', () => {
  it.each(['150', '15o'])('keeps "%s" as typed, with no result', (wrong) => {
    const saved = afterTyping('1', '15', wrong);
    expect(loadFields(TRAINER, saved)).toEqual(typed(wrong));
    expect(loadOf(TRAINER, saved)).toBeUndefined();
  });

  it('has a result once it is corrected, or the limit is', () => {
    expect(loadOf(TRAINER, afterTyping('150', '100')).weights.bags).toBe(100);
    const stations = TRAINER.stations.map((station) => ({ ...station, maxLb: 400 }));
    expect(loadOf({ ...TRAINER, stations }, afterTyping('150')).weights.bags).toBe(150);
  });

  it("takes the field's own unit, and no other", () => {
    const form = loadForm(TRAINER);
    expect(form.parse(typed('45 lbs', '30gal'))).toMatchObject({
      weights: { bags: 45 },
      fuelGal: 30,
    });
    expect(form.safeParse(typed('45 kg')).success).toBe(false);
    expect(form.safeParse(typed('', '30 lb')).success).toBe(false);
  });
});
