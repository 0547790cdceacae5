import { messageOf } from '../errors';

export interface Finding {
  name: string;
  /** `off` is for what is optional and not set up. */
  outcome: 'ok' | 'FAILED' | 'off';
  text: string;
}

export const off = (name: string, text: string): Finding => ({ name, outcome: 'off', text });

/** `work` says what it found, or throws. `fix` is what the operator is then told. */
export async function attempt(
  name: string,
  fix: string,
  work: () => string | Promise<string>
): Promise<Finding> {
  try {
    return { name, outcome: 'ok', text: await work() };
  } catch (error) {
    return { name, outcome: 'FAILED', text: `${messageOf(error)} ${fix}` };
  }
}
