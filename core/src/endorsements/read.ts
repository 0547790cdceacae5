import { withImplied, type Fact } from './facts';
import { applying, type Rule } from './library';
import { doubt } from './mentions';
import { CLASSES, PLAIN_FACTS, SIGN_OFFS } from './phrases';
import { readAircraft } from './readAircraft';
import { readBackground, readLapses } from './readHistory';
import { readPilot } from './readPilot';
import { readSolo } from './readSolo';
import { readTests } from './readTests';
import { openScenario, type Scenario } from './scenario';

const READERS = [readPilot, readSolo, readTests, readLapses, readAircraft, readBackground];

/** Learns a scenario's facts, and marks each of its words that they account for. */
export function readScenario(text: string, rules: Rule[]): Scenario {
  const scenario = openScenario(text);
  const { facts, having, wanted, asks, asksBesides, take, learn } = scenario;
  const done = having('finished', 'preSoloTest', 'homeStudy', 'perfectScore');
  const plain = [...wanted(...PLAIN_FACTS), ...having('lapsed', ...SIGN_OFFS), ...done];
  for (const { kind } of plain) learn(kind as Fact);
  for (const read of READERS) read(scenario);

  const used = applying(rules, withImplied(facts)).flatMap(({ when }) => when);
  take(plain.filter(({ kind }) => used.some((fact) => withImplied([kind!]).has(fact))));
  if (asks('flightReview', 'instrumentCheck', 'gliderLaunch', 'nightVision'))
    take(wanted(...CLASSES));
  // A citizen's papers are checked once, before training begins.
  if (asksBesides('citizenship')) doubt(wanted('citizenship'));
  return scenario;
}
