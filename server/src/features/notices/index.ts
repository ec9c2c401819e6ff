import { endpoints } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import { mailUnreadActivity } from './activity-mail';
import { registerDevice } from './devices';
import { forgetOldNotices, forgetSeenNotices, listNotices } from './stored-notices';

export { notify } from './notify';
export { forgetNoticesAbout, forgetNoticesBetween, forgetReminder } from './stored-notices';

export const notices: Feature = {
  routes({ ctx, route }) {
    route(endpoints.listNotices, async ({ caller }) => ({ items: await listNotices(ctx, caller.id) }));
    route(endpoints.markNoticesSeen, ({ caller, body }) => forgetSeenNotices(ctx, caller.id, body.ids));
    route(endpoints.registerDevice, ({ caller, body }) => registerDevice(ctx, caller, body));
  },
  chores: [forgetOldNotices, mailUnreadActivity],
};
