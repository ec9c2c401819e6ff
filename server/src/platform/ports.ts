import type { Plan } from '@second-take/contract';
import type { Logger } from 'pino';
import type { MediaAdapters } from './media-ports';

export interface Clock {
  now(): Date;
}

export interface Mailer {
  /** Rejects unless the mail server has taken the message. */
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface Purchase {
  plan: Plan;
  originalTransactionId: string;
  expiresAt: Date;
  /** While the store retries a failed renewal, when it will give up. */
  graceEndsAt: Date | null;
}

export interface ReceiptVerifier {
  /** Null when the store does not know the receipt. Rejects when the store cannot be asked. */
  verify(receipt: string): Promise<Purchase | null>;
}

export interface Place {
  id: number;
  name: string;
  otherNames: string[];
  regionCode: string;
  regionName: string;
  countryCode: string;
  lat: number;
  lng: number;
  population: number;
}

/** Everything outside the process, PostgreSQL aside. An entry point hands these in. */
export interface Adapters extends MediaAdapters {
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  gazetteer: () => AsyncIterable<Place> | Iterable<Place>;
  /** Without one, every receipt is refused. */
  receiptVerifier?: ReceiptVerifier;
}
