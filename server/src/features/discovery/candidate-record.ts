/**
 * The binary form of a row of `candidates`, whose migration explains each column. A million of these fit in a
 * few buffers, which the garbage collector need not trace. PostgreSQL's send functions are big-endian.
 */
const FIELDS = {
  birthDate: { byteLength: 4, sql: 'int4send(birth_date)' },
  ageMin: { byteLength: 2, sql: 'int2send(age_min)' },
  ageMax: { byteLength: 2, sql: 'int2send(age_max)' },
  traits: { byteLength: 2, sql: 'int2send(traits)' },
  excludedTraits: { byteLength: 2, sql: 'int2send(excluded_traits)' },
  x: { byteLength: 8, sql: 'float8send(x)' },
  y: { byteLength: 8, sql: 'float8send(y)' },
  z: { byteLength: 8, sql: 'float8send(z)' },
  minCosine: { byteLength: 8, sql: 'float8send(min_cosine)' },
  lastActiveMs: { byteLength: 8, sql: 'float8send(last_active_ms)' },
  memberNumber: { byteLength: 4, sql: 'int4send(member_number)' },
  gender: { byteLength: 2, sql: 'int2send(gender)' },
  intent: { byteLength: 2, sql: 'int2send(intent)' },
  boostHundredths: { byteLength: 2, sql: 'int2send(boost_hundredths)' },
  interestCount: { byteLength: 2, sql: 'int2send(bit_count(interests)::smallint)' },
  // bit_send starts with a 4-byte length.
  interests: { byteLength: 16, sql: 'substring(bit_send(interests) from 5)' },
  likeRates: { byteLength: 15, sql: 'like_rates' },
  userId: { byteLength: 16, sql: 'uuid_send(user_id)' },
};

const sumByteLengths = (fields: { byteLength: number }[]) =>
  fields.reduce((total, { byteLength }) => total + byteLength, 0);

export const RECORD_SIZE = sumByteLengths(Object.values(FIELDS));

const OFFSETS = Object.fromEntries(
  Object.keys(FIELDS).map((name, index) => [name, sumByteLengths(Object.values(FIELDS).slice(0, index))]),
) as Record<keyof typeof FIELDS, number>;

/** SQL for the record of a row of `candidates`. */
export const RECORD_SQL = Object.values(FIELDS)
  .map(({ sql }) => sql)
  .join(' || ');

function countSetBits(word: number): number {
  let bitCount = 0;
  for (let remaining = word; remaining !== 0; remaining &= remaining - 1) bitCount++;
  return bitCount;
}

/** Reads one record in place. One that points into a `CandidateGrid` is valid only until the grid changes. */
export class CandidateRecord {
  constructor(
    private readonly view: DataView,
    private readonly offset: number,
  ) {}

  get birthDate(): number {
    return this.view.getInt32(this.offset + OFFSETS.birthDate);
  }
  get ageMin(): number {
    return this.view.getInt16(this.offset + OFFSETS.ageMin);
  }
  get ageMax(): number {
    return this.view.getInt16(this.offset + OFFSETS.ageMax);
  }
  get traits(): number {
    return this.view.getInt16(this.offset + OFFSETS.traits);
  }
  get excludedTraits(): number {
    return this.view.getInt16(this.offset + OFFSETS.excludedTraits);
  }
  get x(): number {
    return this.view.getFloat64(this.offset + OFFSETS.x);
  }
  get y(): number {
    return this.view.getFloat64(this.offset + OFFSETS.y);
  }
  get z(): number {
    return this.view.getFloat64(this.offset + OFFSETS.z);
  }
  get minCosine(): number {
    return this.view.getFloat64(this.offset + OFFSETS.minCosine);
  }
  get lastActiveMs(): number {
    return this.view.getFloat64(this.offset + OFFSETS.lastActiveMs);
  }
  get memberNumber(): number {
    return this.view.getInt32(this.offset + OFFSETS.memberNumber);
  }
  get gender(): number {
    return this.view.getInt16(this.offset + OFFSETS.gender);
  }
  get intent(): number {
    return this.view.getInt16(this.offset + OFFSETS.intent);
  }
  get boostHundredths(): number {
    return this.view.getInt16(this.offset + OFFSETS.boostHundredths);
  }
  get interestCount(): number {
    return this.view.getInt16(this.offset + OFFSETS.interestCount);
  }
  get userId(): string {
    const hex = this.bytes.toString('hex', OFFSETS.userId, OFFSETS.userId + FIELDS.userId.byteLength);
    return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }
  get bytes(): Buffer {
    return Buffer.from(this.view.buffer, this.view.byteOffset + this.offset, RECORD_SIZE);
  }

  getLikeRate(cohort: number): number {
    return this.view.getUint8(this.offset + OFFSETS.likeRates + cohort) / 255;
  }

  countSharedInterests(other: CandidateRecord): number {
    let sharedCount = 0;
    for (let index = 0; index < FIELDS.interests.byteLength; index += 4) {
      const wordOffset = OFFSETS.interests + index;
      sharedCount += countSetBits(
        this.view.getInt32(this.offset + wordOffset) & other.view.getInt32(other.offset + wordOffset),
      );
    }
    return sharedCount;
  }
}

const toDataView = ({ buffer, byteOffset, byteLength }: Buffer) =>
  new DataView(buffer, byteOffset, byteLength);

export const parseRecord = (bytes: Buffer): CandidateRecord => new CandidateRecord(toDataView(bytes), 0);

export function parseRecords(concatenatedRecords: Buffer): CandidateRecord[] {
  const view = toDataView(concatenatedRecords);
  return Array.from(
    { length: view.byteLength / RECORD_SIZE },
    (_, index) => new CandidateRecord(view, index * RECORD_SIZE),
  );
}
