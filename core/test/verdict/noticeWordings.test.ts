import { describe, expect, test } from 'vitest';
import { HUB, verdictOf } from './cases';

const notice = (message, { code = 'QXXXX', from = '2703100000', to = '2703130000' } = {}) =>
  `A0101/27 NOTAMN\nQ) KZKC/${code}/IV/NBO/A/000/999/\nA) KTST B) ${from} C) ${to}\nE) ${message}`;
const verdictFor = (message, items) => verdictOf({ notams: [notice(message, items)] }).goNoGo;

/** Model-labelled wordings, at a field whose only runway is 09/27. */
function wordings(byVerdict) {
  for (const [verdict, messages] of Object.entries(byVerdict))
    test.each(messages)(`"%s" is ${verdict}`, (message) =>
      expect(verdictFor(message)).toBe(verdict)
    );
}

describe('a ban on flights that lack something', () => {
  wordings({
    CAUTION: [
      'ACFT WITHOUT A PARKING STAND RESERVATION ARE NOT ALLOWED TO LAND',
      'ACFT WITHOUT A CONFIRMED HANDLING REQUEST WILL BE REFUSED LANDING',
      'FLIGHTS WITHOUT AN APRON SLOT SHALL NOT LAND',
      'ACFT NOT EQUIPPED WITH 8.33 KHZ FREQ RADIO ARE PROHIBITED FROM LANDING',
      'ACFT WITHOUT AN IFR FLIGHT PLAN ARE NOT PERMITTED TO LAND',
      'FOREIGN ACFT WITHOUT HANDLING MAY NOT DEPART',
      'ACFT WITHOUT GPS NOT ACCEPTED',
      'AD CLSD TO ACFT WITHOUT A MIL CLEARANCE',
      'NO LANDING WITHOUT A STAND RESERVATION',
      'LANDING NOT PERMITTED WITHOUT A PARKING RESERVATION',
      'ONLY ACFT WITH A RESERVED STAND ARE ALLOWED TO LAND',
      'PARKING RESERVATION IS REQUIRED, OTHERWISE LANDING WILL BE DENIED',
      'APRON CLSD, THEREFORE ACFT ARE NOT ALLOWED TO LAND',
      'ALL NON-BASED ACFT MUST HAVE A PARKING RESERVATION TO LAND',
    ],
    GO: [
      'ACFT WITHOUT A TOW BAR ARE NOT ALLOWED ON THE APRON',
      'HELICOPTERS WITHOUT A STAND ARE NOT ALLOWED TO LAND',
      'ACFT WITH WINGSPAN OVER 36M ARE NOT ALLOWED TO LAND',
      'GLIDERS MUST NOT LAND ON THE GRASS',
      'ACFT MUST NOT TAKE OFF FROM TWY A',
      'ACFT MUST NOT PARK ON THE GRASS',
      'FUEL NOT AVBL TO ACFT WITHOUT A CARNET',
      'ALL OPS WITHOUT RESTRICTION',
    ],
  });

  test("holds under an apron's Q code", () =>
    expect(verdictFor('ACFT WITHOUT A STAND MAY NOT LAND', { code: 'QMNLT' })).toBe('CAUTION'));
});

describe('prior permission and warnings', () =>
  wordings({
    CAUTION: [
      'PILOTS MUST CONTACT AD OPERATOR PRIOR TO ARRIVAL FOR APPROVAL',
      'INBOUND VFR FLT REQUIRE COORDINATION WITH AD OPR',
      'VISITING PILOTS MUST PHONE FOR PERMISSION',
      'LANDING ONLY AFTER AGREEMENT WITH THE OPERATOR',
      'AD MANNED AND OPEN 0600-1200',
      'ACFT MUST NOT LAND WITHOUT PRIOR PERMISSION',
      'AD AVBL FOR HEL ONLY WITH PRIOR PERMISSION',
      'AD USE BY PERMISSION OF THE OWNER',
      'BOOKING IS MANDATORY FOR ALL INBOUND FLIGHTS',
      'ALL ARRIVALS REQUIRE 24 HOURS NOTICE',
      'LANDING IS SUBJECT TO PARKING AVAILABILITY',
      'AD UNLICENSED. USE AT PILOTS OWN RISK',
      'RWY 09/27 HEAVILY RUTTED, NOT RECOMMENDED FOR USE',
    ],
    GO: [
      'BOOKING REQUIRED FOR HANGARAGE',
      'FUEL REQUIRES 24 HOURS NOTICE',
      'DRONE OPERATORS MUST APPLY FOR PERMISSION',
      'PARKING ONLY AFTER AGREEMENT WITH THE OPERATOR',
      'TRAINING FLT REQUIRE COORDINATION WITH ATC',
      'PARKING ON GRASS AT OWN RISK',
    ],
  }));

describe('no winter maintenance', () => {
  wordings({
    CAUTION: [
      'NO WINTER MAINTENANCE',
      'RWY 09/27 NO WINTER MAINT',
      'NO WINTER MAINT ON RWY AND TWY',
      'NO SNOW REMOVAL AT THE AERODROME',
      'SNOW CLEARANCE NOT PROVIDED',
      'WINTER MAINTENANCE ON RWY 09/27 IS NOT PROVIDED',
    ],
    GO: [
      'TWY C NO WINTER MAINTENANCE',
      'NO SNOW REMOVAL ON APRON 2',
      'NO WINTER MAINTENANCE ON TWY B BTN RWY 09/27 AND APRON',
      'SNOW REMOVAL ON RWY 09/27 NOT REQUIRED',
      'SNOW CLEARANCE COMPLETED',
    ],
  });

  test('is a note on a runway that is not the best', () => {
    const { reasons } = verdictOf({ airport: HUB, notams: [notice('RWY 18/36 NO WINTER MAINT')] });
    expect(reasons.map(({ source, level }) => [source, level])).toEqual([['notam', 'NOTE']]);
  });
});

describe('a limit that is lifted', () => {
  wordings({
    GO: [
      'RWY 09/27 CLOSURE CANCELLED',
      'RWY 09/27 CLOSURE POSTPONED',
      'RWY 09/27 CLOSURE NO LONGER IN EFFECT',
      'CLOSURE OF RWY 09/27 IS CANCELLED DUE TO WX',
      'AD CLOSURE ANNOUNCED BY NOTAM A0099/27 IS CANCELLED',
      'AD RESTRICTIONS LIFTED',
      'BAN ON VISITING ACFT LIFTED',
      'PPR REQUIREMENT WITHDRAWN',
    ],
    CAUTION: [
      'RWY 09/27 CLOSURE NOT CANCELLED',
      'RWY 09/27 CLOSURE LIFTED FOR HEL ONLY',
      'RWY 09/27 CLOSURE POSTPONED TO 2100',
      'RWY 09/27 PARTLY REOPENED',
      'RWY 09/27 WILL NOT BE REOPENED',
      'AD WILL BE REOPENED TOMORROW',
      'AD REOPENING CANCELLED',
      'RWY 09/27 EXPECTED TO REOPEN AT 1800',
      'AD REOPENS ON MONDAY',
      'AD WILL OPEN ONCE THE RESTRICTIONS ARE LIFTED',
      'ALL PPR CANCELLED',
    ],
    NO_GO: ['RWY 04/22 CLOSURE CANCELLED. AD CLSD', 'AD CLSD, PPR REQUIREMENT WITHDRAWN'],
  });

  test.each([
    ['RWY 09/27 CLOSURE CANCELLED', 'GO'],
    ['RWY 09/27 REOPENED', 'GO'],
    ['RWY 04/22 CLOSURE CANCELLED. BANE 09/27 STENGT', 'CAUTION'],
  ])('under a Q code that says closed, "%s" is %s', (message, verdict) =>
    expect(verdictFor(message, { code: 'QMRLC' })).toBe(verdict)
  );
});

describe('words that do not narrow a closure', () => {
  wordings({
    NO_GO: [
      'AD CLOSED OVER THE CHRISTMAS PERIOD',
      'AD CLSD DURING THE WINTER MONTHS',
      'RWY 09/27 CLSD 2027 MAR 10 0000 - 2027 MAR 13 0000',
      'AD CLSD FROM 10 MAR 2027 UNTIL 12 MAR 2027',
      'AD CLSD THROUGHOUT THE PERIOD',
      'AD CLSD UNTIL 13 MAR 2027',
      'RWY 09/27 CLSD WITH IMMEDIATE EFFECT',
      'RWY 09/27 IS CURRENTLY CLOSED IN BOTH DIRECTIONS',
      'AD CLSD AS A RESULT OF STORM DAMAGE',
      'AD CLSD TO ALL AIR TRAFFIC WITHOUT EXCEPTION',
      'RWY 09/27 CLSD EXC SNOW REMOVAL EQPT',
    ],
    CAUTION: [
      'AD CLSD ON CHRISTMAS DAY',
      'AD CLSD DURING THE WINTER NIGHTS',
      'AD CLSD FROM 11 MAR 2027 TO 12 MAR 2027',
      'AD CLSD UNTIL 10 MAR 2027 1200',
    ],
    GO: ['AD CAFE CLOSED'],
  });

  test.each(['2706300000', 'PERM'])('a feast is only part of a notice that ends %s', (to) =>
    expect(verdictFor('AD CLSD OVER EASTER', { to })).toBe('CAUTION')
  );

  test.each([
    ['2027 MAR 10 0000', 'NO_GO'],
    ['2027 MAR 12 0000', 'GO'],
  ])('a closure from %s is %s', (from, verdict) => {
    const to = '2027 MAR 13 0000';
    expect(verdictFor('AD CLSD', { from, to })).toBe(verdict);
    expect(verdictOf({ notams: [`AD CLSD FROM ${from} TO ${to}`] }).goNoGo).toBe(verdict);
  });
});
