import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { S3, S3ServiceException } from '@aws-sdk/client-s3';
import type { MediaStore } from '../platform/media-ports';

// Each viewer holds a socket while their video downloads, so the SDK's 50 would soon be gone.
const AGENT = { maxSockets: Infinity };

function nullIfMissing(error: unknown): null {
  if (error instanceof S3ServiceException && ['NoSuchKey', 'NotFound'].includes(error.name)) return null;
  throw error;
}

/** The address is `http(s)://KEY:SECRET@HOST[:PORT]/BUCKET[/PREFIX][?region=REGION]`. */
export function s3Store(address: string): MediaStore {
  const { origin, username, password, pathname, searchParams } = new URL(address);
  const [Bucket, ...folders] = pathname.split('/').filter(Boolean).map(decodeURIComponent);
  if (!Bucket) throw new Error('MEDIA_S3_URL names no bucket. Write it as https://KEY:SECRET@HOST/BUCKET.');
  const prefix = folders.map((folder) => `${folder}/`).join('');
  const objectAt = (key: string) => ({ Bucket, Key: prefix + key });

  const client = new S3({
    endpoint: origin,
    forcePathStyle: true,
    region: searchParams.get('region') ?? 'us-east-1',
    credentials: {
      accessKeyId: decodeURIComponent(username),
      secretAccessKey: decodeURIComponent(password),
    },
    // Several S3-compatible stores reject the trailing checksums that the SDK otherwise adds.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5_000, socketTimeout: 30_000, httpAgent: AGENT, httpsAgent: AGENT },
  });

  return {
    async save(key, file) {
      const { size } = await stat(file);
      const Body = createReadStream(file);
      await client.putObject({ ...objectAt(key), Body, ContentLength: size }).finally(() => Body.destroy());
    },

    async sizeOf(key) {
      const head = await client.headObject(objectAt(key)).catch(nullIfMissing);
      return head?.ContentLength ?? null;
    },

    async read(key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const object = await client.getObject({ ...objectAt(key), Range }).catch(nullIfMissing);
      return object && (object.Body as Readable);
    },

    async remove(key) {
      await client.deleteObject(objectAt(key));
    },
  };
}
