import { writeFile } from 'node:fs/promises';
import type { Multipart } from '@fastify/multipart';
import { endpoints, LIMITS, type MediaKind } from '@second-take/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { MINUTE } from '../../platform/time';
import { badFile, storageDown } from './refusals';

const MAX_BYTES = { photo: LIMITS.photoBytes, video: LIMITS.videoBytes };
const FORM_OVERHEAD_BYTES = 64 * 1024;
const FORM_LIMITS = { files: 1, fields: 16, fieldSize: 1024, fileSize: LIMITS.videoBytes + 1 };
const IDLE_TIMEOUT_MS = MINUTE;

function refuseAsTooLarge(kind: MediaKind): never {
  const advice =
    kind === 'photo' ? 'Choose a smaller one.' : 'Choose a shorter one, or record one in the app.';
  throw new Refusal('too_large', `That ${kind} is over ${MAX_BYTES[kind] / 1024 ** 2} MB. ${advice}`, {
    field: 'file',
  });
}

function refuseUnreadableBody(error: unknown): never {
  const hasSecondFile = (error as NodeJS.ErrnoException).code === 'FST_FILES_LIMIT';
  throw badFile(
    hasSecondFile
      ? 'Send one file at a time.'
      : 'The upload broke off before it was complete. Please try again.',
  );
}

async function* enforceSizeLimits(chunks: AsyncIterable<Buffer>, kind: MediaKind) {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > MAX_BYTES[kind]) refuseAsTooLarge(kind);
    yield chunk;
  }
  if (byteCount === 0) throw badFile('That file is empty. Choose it again, or pick another.');
}

async function readNextPart(parts: AsyncIterator<Multipart>): Promise<Multipart | null> {
  const result = await parts.next().catch(refuseUnreadableBody);
  return result.done ? null : result.value;
}

function parseForm(fields: Record<string, unknown>) {
  const { data: form, error } = endpoints.uploadMedia.form.safeParse(fields);
  if (form) return form;
  const [issue] = error.issues;
  throw new Refusal('invalid', issue?.message ?? error.message, { field: issue?.path.join('.') });
}

/** Reads the form up to the start of its file. */
export async function openUpload(ctx: Context, request: FastifyRequest) {
  if (!request.isMultipart()) throw badFile('Send the file as multipart/form-data.');
  request.raw.setTimeout(IDLE_TIMEOUT_MS);

  const parts = request.parts({ limits: FORM_LIMITS });
  const fields: Record<string, unknown> = {};
  let part = await readNextPart(parts);
  while (part?.type === 'field') {
    fields[part.fieldname] = part.value;
    part = await readNextPart(parts);
  }
  if (!part) throw badFile('Attach a photo or a video.');
  const { file } = part;
  const form = parseForm(fields);

  return {
    form,
    async saveFile(path: string): Promise<void> {
      const contentLength = Number(request.headers['content-length']);
      if (contentLength > MAX_BYTES[form.kind] + FORM_OVERHEAD_BYTES) refuseAsTooLarge(form.kind);
      await writeFile(path, enforceSizeLimits(file, form.kind)).catch((error: unknown) => {
        if (error instanceof Refusal) throw error;
        if ((error as NodeJS.ErrnoException).syscall) storageDown(ctx, error);
        refuseUnreadableBody(error);
      });

      // Ignoring a trailing `draft` or `endSec` would publish video that its owner has not previewed.
      const field = (await readNextPart(parts))?.fieldname;
      if (field) throw new Refusal('invalid', 'Send every other field before the file.', { field });
      request.raw.setTimeout(0);
    },
  };
}

export type Upload = Awaited<ReturnType<typeof openUpload>>;

/** Phones and browsers read no response until they have sent the whole body, so the rest is discarded. */
export function drainRequest({ raw }: FastifyRequest): void {
  raw.unpipe().resume();
}
