import { STATE_CODES } from '#plss';
import { OperatorError } from '../../operatorError.js';

/** State codes as an operator types them: in either case, and perhaps joined by commas. */
export function readStateCodes(typed) {
  const codes = typed.flatMap((text) => text.toUpperCase().split(/[\s,]+/)).filter(Boolean);
  const unknown = codes.find((code) => !STATE_CODES.includes(code));
  if (unknown) {
    throw new OperatorError(`"${unknown}" is not one of ${STATE_CODES.join(', ')}.`);
  }
  return [...new Set(codes)];
}
