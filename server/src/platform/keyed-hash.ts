import { createHmac } from 'node:crypto';
import type { Settings } from './settings';

/** A hash that only this service can compute. The purpose keeps one use from standing in for another. */
export const keyedHash = (
  { APP_SECRET }: Pick<Settings, 'APP_SECRET'>,
  purpose: string,
  value: string,
): string => createHmac('sha256', APP_SECRET).update(`${purpose}\n${value}`).digest('base64url');
