import { writeFile } from 'node:fs/promises';
import { endpoints, LIMITS, type MediaKind } from '@second-take/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { MINUTE } from '../../platform/time';
import { badFile, storageDown } from './refusals';

const MAX_BYTES = { photo: LIMITS.photoBytes, video: LIMITS.videoBytes };
const FORM_ALLOWANCE_BYTES = 64 * 1024;
const FORM_LIMITS = { files: 1, fields: 16, fieldSize: 1024, fileSize: LIMITS.videoBytes + 1 };
const STALL_MS = MINUTE;

function tooLarge(kind: MediaKind): Refusal {
  const advice =
    kind === 'photo' ? 'Choose a smaller one.' : 'Choose a shorter one, or record one in the app.';
  return new Refusal('too_large', `That ${kind} is over ${MAX_BYTES[kind] / 1024 ** 2} MB. ${advice}`, {
    field: 'file',
  });
}

const brokeOff = () => badFile('The upload broke off before it was complete. Please try again.');

async function* withinLimits(chunks: AsyncIterable<Buffer>, kind: MediaKind) {
  let bytes = 0;
  for await (const chunk of chunks) {
    bytes += chunk.length;
    if (bytes > MAX_BYTES[kind]) throw tooLarge(kind);
    yield chunk;
  }
  if (bytes === 0) throw badFile('That file is empty. Choose it again, or pick another.');
}

/** Reads the form up to where its file begins. */
export async function openUpload(ctx: Context, request: FastifyRequest) {
  if (!request.isMultipart()) throw badFile('Send the file as multipart/form-data.');
  request.raw.setTimeout(STALL_MS);
  const part = await request.file({ limits: FORM_LIMITS }).catch(() => Promise.reject(brokeOff()));
  if (!part) throw badFile('Attach a photo or a video.');

  const fields = Object.entries(part.fields).map(([name, field]) => [
    name,
    field && 'value' in field ? field.value : null,
  ]);
  const { data: form, error } = endpoints.uploadMedia.form.safeParse(Object.fromEntries(fields));
  if (!form) {
    const [fault] = error.issues;
    throw new Refusal('invalid', fault?.message ?? error.message, { field: fault?.path.join('.') });
  }

  return {
    form,
    async saveAs(path: string): Promise<void> {
      const announcedBytes = Number(request.headers['content-length']);
      if (announcedBytes > MAX_BYTES[form.kind] + FORM_ALLOWANCE_BYTES) throw tooLarge(form.kind);
      await writeFile(path, withinLimits(part.file, form.kind)).catch((fault: unknown) => {
        if (fault instanceof Refusal) throw fault;
        if ((fault as NodeJS.ErrnoException).syscall) storageDown(ctx, fault);
        throw brokeOff();
      });
      request.raw.setTimeout(0);
    },
  };
}

export type Upload = Awaited<ReturnType<typeof openUpload>>;

/** Phones and browsers read no answer until they have sent everything, so the rest is taken and dropped. */
export function discardRest({ raw }: FastifyRequest): void {
  raw.unpipe().resume();
}
