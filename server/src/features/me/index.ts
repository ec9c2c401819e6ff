import { endpoints } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import { describeMe } from './describe-me';
import { goLive, setLocation, setPreferences, updateProfile } from './edit-profile';
import { updateSettings } from './edit-settings';

export { describeMe } from './describe-me';

export const me: Feature = {
  routes({ ctx, route }) {
    route(endpoints.getMe, ({ caller }) => describeMe(ctx, caller));
    route(endpoints.updateProfile, async ({ caller, body }) => {
      await updateProfile(ctx, caller.id, body);
      return describeMe(ctx, caller);
    });
    route(endpoints.setPreferences, async ({ caller, body }) => {
      await setPreferences(ctx, caller.id, body);
      return describeMe(ctx, caller);
    });
    route(endpoints.setLocation, async ({ caller, body }) => {
      await setLocation(ctx, caller.id, body);
      return describeMe(ctx, caller);
    });
    route(endpoints.updateSettings, async ({ caller, body }) =>
      describeMe(ctx, await updateSettings(ctx, caller, body)),
    );
    route(endpoints.goLive, async ({ caller }) => {
      await goLive(ctx, caller.id);
      return describeMe(ctx, caller);
    });
  },
};
