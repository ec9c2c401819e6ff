import { CandidateRecord, RECORD_SIZE } from './candidate-record';

/** The cells are cubes around the unit sphere, 64 km wide, so the poles and the antimeridian need no special case. */
const CELLS_PER_UNIT = 100;
/** More than the number of cells along an axis, including those that a search overshoots into. */
const KEY_RADIX = 256;
const GROWTH_FACTOR = 1.25;

const toCellIndex = (coordinate: number) => Math.floor(coordinate * CELLS_PER_UNIT) + KEY_RADIX / 2;
const appendKeyDigit = (key: number, cellIndex: number) => key * KEY_RADIX + cellIndex;

const getBucketKey = ({ gender, x, y, z }: CandidateRecord) =>
  [x, y, z].map(toCellIndex).reduce(appendKeyDigit, gender);

/** The keys of every bucket that can hold one of `genders` within the distance limit of `centre`. */
function listBucketKeysNear(centre: CandidateRecord, genders: number[]): number[] {
  // An arc is longer than its chord, so the angle bounds the distance along each axis.
  const radius = Math.acos(centre.minCosine);
  let keys = genders;
  for (const coordinate of [centre.x, centre.y, centre.z]) {
    const prefixes = keys;
    keys = [];
    for (let index = toCellIndex(coordinate - radius); index <= toCellIndex(coordinate + radius); index++)
      for (const prefix of prefixes) keys.push(appendKeyDigit(prefix, index));
  }
  return keys;
}

/** The records of one gender in one cell, contiguous and in no order. */
class Bucket {
  length = 0;
  private view = new DataView(new ArrayBuffer(RECORD_SIZE));

  getRecord(index: number): CandidateRecord {
    return new CandidateRecord(this.view, index * RECORD_SIZE);
  }

  /** `index` may be `length`, which appends. */
  setRecord(index: number, record: CandidateRecord): void {
    if (index * RECORD_SIZE === this.view.byteLength) {
      const grown = new Uint8Array(Math.ceil(index * GROWTH_FACTOR) * RECORD_SIZE);
      grown.set(new Uint8Array(this.view.buffer));
      this.view = new DataView(grown.buffer);
    }
    new Uint8Array(this.view.buffer).set(record.bytes, index * RECORD_SIZE);
    this.length = Math.max(this.length, index + 1);
  }
}

/** Candidate records, grouped by gender and position. */
export class CandidateGrid {
  private readonly bucketsByKey = new Map<number, Bucket>();
  // Each record's location, by member number. Two arrays take far less memory than an object for each member.
  private readonly memberBuckets: (Bucket | undefined)[] = [];
  private readonly memberIndexes: number[] = [];

  upsertRecord(record: CandidateRecord): void {
    this.deleteRecord(record.memberNumber);
    const key = getBucketKey(record);
    const bucket = this.bucketsByKey.get(key) ?? new Bucket();
    this.bucketsByKey.set(key, bucket);
    this.storeRecord(bucket, bucket.length, record);
  }

  deleteRecord(memberNumber: number): void {
    const bucket = this.memberBuckets[memberNumber];
    const index = this.memberIndexes[memberNumber];
    if (!bucket || index === undefined) return;
    // The bucket's last record fills the gap.
    this.storeRecord(bucket, index, bucket.getRecord(bucket.length - 1));
    bucket.length--;
    this.memberBuckets[memberNumber] = undefined;
  }

  /** Visits every record of `genders` within the distance limit of `centre`, and some beyond it. */
  visitRecordsNear(
    centre: CandidateRecord,
    genders: number[],
    visitRecord: (record: CandidateRecord) => void,
  ): void {
    for (const key of listBucketKeysNear(centre, genders)) {
      const bucket = this.bucketsByKey.get(key);
      if (bucket) for (let index = 0; index < bucket.length; index++) visitRecord(bucket.getRecord(index));
    }
  }

  private storeRecord(bucket: Bucket, index: number, record: CandidateRecord): void {
    bucket.setRecord(index, record);
    this.memberBuckets[record.memberNumber] = bucket;
    this.memberIndexes[record.memberNumber] = index;
  }
}
