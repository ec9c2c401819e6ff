import { LIMITS } from '@second-take/contract';

const extractDigits = (text: string) => text.normalize('NFKC').replace(/\D/g, '');

/** The value of a code input after an edit. A complete code pasted after `previousCode` replaces it. */
export function normalizeCodeInput(text: string, previousCode: string): string {
  const appendedDigits = text.startsWith(previousCode) ? extractDigits(text.slice(previousCode.length)) : '';
  const digits = appendedDigits.length >= LIMITS.codeDigits ? appendedDigits : extractDigits(text);
  return digits.slice(0, LIMITS.codeDigits);
}

export const getCodeInstructions = (email: string): string =>
  `Enter the code that we sent to ${email}. It works for ${LIMITS.codeMinutes} minutes.`;
