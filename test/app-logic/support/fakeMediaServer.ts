import type { Media } from '@second-take/contract';
import { buildErrorReply } from '../../mobile/support/fakeServer';
import { buildId, buildMe } from './builders';

export const buildOwnMedia = (overrides: Partial<Media> = {}): Media => ({
  id: buildId(500),
  uploadId: null,
  kind: 'photo',
  status: 'ready',
  draft: false,
  url: 'http://server.invalid/file',
  smallUrl: 'http://server.invalid/small',
  posterUrl: 'http://server.invalid/poster',
  width: 720,
  height: 1280,
  thumbhash: '',
  focus: { x: 0.5, y: 0.5 },
  durationSec: 20,
  faceDetected: true,
  prompt: null,
  caption: null,
  failure: null,
  ...overrides,
});

/** Handlers for `createFakeServer` that keep media in `rows`. Processing ends at the first status request. */
export function createFakeMediaServer(me = buildMe()) {
  const rows = new Map<string, Media>();
  let createdCount = 0;
  const findRows = (predicate) => [...rows.values()].filter(predicate);
  const updateRow = (id, changes) =>
    rows.has(id) ? Object.assign(rows.get(id), changes) : buildErrorReply('not_found');

  const handlers = {
    uploadMedia({ body: form }) {
      const uploadId = form.get('uploadId');
      const [existingRow] = findRows((row) => row.uploadId === uploadId);
      if (existingRow) return existingRow;
      const id = buildId(1000 + ++createdCount);
      const draft = form.get('draft') === 'true';
      rows.set(id, buildOwnMedia({ id, uploadId, draft, kind: form.get('kind'), status: 'uploading' }));
      return rows.get(id);
    },
    getMedia: ({ params }) => updateRow(params.id, { status: 'ready' }),
    updateMedia: ({ params, body }) => updateRow(params.id, body),
    deleteMedia: ({ params }) => (rows.delete(params.id) ? null : buildErrorReply('not_found')),
    getMe: () => ({
      ...me,
      profile: {
        ...me.profile,
        photos: findRows(({ kind }) => kind === 'photo'),
        video: findRows(({ kind, draft }) => kind === 'video' && !draft).at(-1) ?? null,
        nextVideo: findRows(({ kind, draft }) => kind === 'video' && draft).at(-1) ?? null,
      },
    }),
  };
  return { handlers, getRows: () => [...rows.values()] };
}
