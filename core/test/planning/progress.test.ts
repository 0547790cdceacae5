import { describe, expect, it } from 'vitest';
import { MINUTE } from '../../src/time';
import { NOW } from './fixtures';
import { brief, FAIR, tfr } from './routes';

const FOG = '00000KT 1/2SM FG OVC001';
const at = (minutes) => NOW + minutes * MINUTE;
const after = (minutes, given, changes) =>
  brief(changes, { now: at(minutes), flightTimes: given.map(at) });

/** Wichita to Salina in 28 minutes, half an hour there, and 24 minutes on to Hutchinson. */
const WITH_STOP = {
  ends: ['KICT', 'KHUT'],
  via: ['KSLN'],
  route: { stops: [{ index: 1, groundMinutes: 30, refuel: true }] },
};

describe('until the pilot gives a take-off', () => {
  it('a flight is for leaving now, however long it waits', () => {
    const { verdict, departure, progress } = after(50, [], { tfr: tfr('SFC-FL180') });
    expect([verdict.goNoGo, departure.at, progress.state]).toEqual(['NO_GO', at(50), 'planned']);
  });

  it('it stays at a stop, which is judged for leaving', () => {
    const forecasts = { KSLN: `${FAIR} FM061900 ${FOG}` };
    const waiting = (minutes) => after(minutes, [0, 28], { ...WITH_STOP, forecasts });
    expect([30, 80].map((minutes) => waiting(minutes).navLog.legs[1].startAt)).toEqual([
      at(58),
      at(80),
    ]);
    const isNoGo = (minutes) => waiting(minutes).verdict.goNoGo === 'NO_GO';
    expect([30, 80].map(isNoGo)).toEqual([false, true]);
  });
});

describe('a flight under way', () => {
  it('is timed from the stop that it left', () => {
    const forecasts = { KHUT: `${FOG} FM061640 ${FAIR}` };
    const { verdict, destination, navLog } = after(60, [0, 28, 60], { ...WITH_STOP, forecasts });
    expect([navLog.legs[1].startAt, verdict.goNoGo]).toEqual([at(60), 'NO_GO']);
    expect(destination.at).toBeLessThan(at(100));
  });

  it('leaves out the airport that it left', () => {
    const fog = { forecasts: { KICT: `${FAIR} FM061700 ${FOG}` } };
    expect([[], [0]].map((given) => after(1, given, fog).verdict.goNoGo)).toEqual(['NO_GO', 'GO']);
  });

  it('counts the way until it lands, and says what the clock has passed', () => {
    const summary = (minutes, given) =>
      after(minutes, given, { ...WITH_STOP, tfr: tfr('SFC-FL180', { at: '375500N0973000W' }) })
        .verdict.summary;
    expect(summary(5, [0])).toMatch(/enters an active TFR.*\)\.$/);
    expect(summary(27, [0])).toMatch(
      /enters an active TFR.* By the clock, you have passed this\.$/
    );
    expect(summary(28, [0, 28])).not.toContain('TFR');
  });

  it('is on the leg that the clock gives, but never past a landing', () => {
    const via = { ends: ['KICT', 'KICT'], via: ['KHUT', 'KSLN'] };
    const legAt = (minutes, given) => after(minutes, given, via).progress.currentLeg;
    expect([legAt(5, [0]), legAt(20, [0]), legAt(85, [0]), legAt(85, [0, 35, 80])]).toEqual([
      0, 1, 1, 2,
    ]);
  });
});
