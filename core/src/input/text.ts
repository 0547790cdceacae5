import { z } from 'zod';
import { formatNumber } from '../units';

/** The schema of a text field. It is required when there is a message for an empty one. */
export function textField(maxLength: number, ifEmpty?: string) {
  const tooLong = `Use ${formatNumber(maxLength)} characters or fewer.`;
  const text = z.string().trim().normalize().max(maxLength, tooLong);
  return ifEmpty === undefined ? text : text.min(1, ifEmpty);
}
