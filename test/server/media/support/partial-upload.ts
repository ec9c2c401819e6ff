import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Member } from '../../../support/members';
import type { UploadFields } from '../../../support/uploads';

/** Sends the first half of a chunked upload (no Content-Length) and leaves the request open. */
export async function startPartialUpload(
  { url }: { url: string },
  member: Member,
  path: string,
  fields: UploadFields,
  { fileName = 'upload', contentType = '' } = {},
) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append('file', new Blob([await readFile(path)], { type: contentType }), fileName);
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const headers = { ...Object.fromEntries(encoded.headers), authorization: `Bearer ${await member.token()}` };

  const outgoing = request(`${url}/media`, { method: 'POST', headers });
  const reply = once(outgoing, 'response').then(
    ([response]) => json(response),
    (error) => ({ error }),
  );
  const middle = Math.floor(body.length / 2);
  outgoing.write(body.subarray(0, middle));
  return {
    /** The JSON body of the response. */
    reply,
    /** Sends the second half. */
    finish() {
      outgoing.end(body.subarray(middle));
      return reply;
    },
    abort: () => outgoing.destroy(),
  };
}
