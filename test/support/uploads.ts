import { openAsBlob } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Media, MediaKind, Problem } from '@second-take/contract';
import type { ApiClient } from '../../dev/server/api-client';

interface Uploader {
  api: ApiClient;
  token: () => Promise<string>;
}

export interface UploadFields {
  kind: MediaKind;
  uploadId?: string;
  startSec?: number;
  endSec?: number;
  draft?: boolean;
}

/** Posts a file. A refusal rejects with `{status, code, message, field}`. */
export async function upload({ url }: { url: string }, member: Uploader, path: string, fields: UploadFields) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, String(value));
  body.append('file', await openAsBlob(path), 'upload');
  const headers = { authorization: `Bearer ${await member.token()}` };
  const response = await fetch(`${url}/media`, { method: 'POST', headers, body });
  const reply = (await response.json()) as Pick<Media, 'id' | 'status'> | { error: Problem };
  if ('error' in reply) throw Object.assign(new Error(), reply.error, { status: response.status });
  return reply;
}

/** Waits until the upload is ready or has failed. */
export async function processed({ api }: Uploader, id: string): Promise<Media> {
  for (;;) {
    const media = await api.getMedia({ params: { id } });
    if (media.status !== 'uploading') return media;
    await sleep(40);
  }
}

export async function uploadAndWait(
  server: { url: string },
  member: Uploader,
  path: string,
  fields: UploadFields,
) {
  return processed(member, (await upload(server, member, path, fields)).id);
}
