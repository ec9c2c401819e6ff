import multipart from '@fastify/multipart';
import { endpoints } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import { deleteMedia, orderPhotos, updateMedia } from './edit';
import { failStuckUploads, removeStaleDraftsAndFailures } from './expire';
import { LINK_PATH } from './links';
import { toMedia } from './present';
import { processUpload } from './process';
import { purgeMedia } from './purge';
import { PROCESSING, PURGING } from './queues';
import { requireOwn } from './rows';
import { sweepScratchFolders } from './scratch';
import { serveFile } from './serve';
import { uploadMedia } from './upload';

export { approveFirstPhoto, removeAllMedia, setMediaHidden } from './oversight';
export type { CardMediaRow } from './present';
export { loadOwnMedia, selectCardMedia, toCardMedia } from './queries';
export { toMedia };

export const media: Feature = {
  prepare: sweepScratchFolders,
  async routes({ ctx, route, http }) {
    await http.register(multipart);
    route(endpoints.uploadMedia, ({ caller, request }) => uploadMedia(ctx, caller.id, request));
    route(endpoints.getMedia, async ({ caller, params }) =>
      toMedia(ctx, await requireOwn(ctx, caller.id, params.id), caller.id),
    );
    route(endpoints.updateMedia, async ({ caller, params, body }) =>
      toMedia(ctx, await updateMedia(ctx, caller.id, params.id, body), caller.id),
    );
    route(endpoints.deleteMedia, ({ caller, params }) => deleteMedia(ctx, caller.id, params.id));
    route(endpoints.orderPhotos, ({ caller, body }) => orderPhotos(ctx, caller.id, body.ids));
    http.route({
      method: ['GET', 'HEAD'],
      url: LINK_PATH,
      handler: (request, reply) => serveFile(ctx, request, reply),
    });
  },
  workers: [
    { queue: PROCESSING.photo, handle: processUpload },
    { queue: PROCESSING.video, handle: processUpload },
    { queue: PURGING, handle: purgeMedia },
  ],
  chores: [failStuckUploads, removeStaleDraftsAndFailures, purgeMedia, sweepScratchFolders],
};
