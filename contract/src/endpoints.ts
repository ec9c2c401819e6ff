import { accountEndpoints } from './accounts';
import { chatEndpoints } from './chat';
import { dateEndpoints } from './dates';
import { discoveryEndpoints } from './discovery';
import { geoEndpoints } from './geo';
import { matchEndpoints } from './matches';
import { meEndpoints } from './me';
import { mediaEndpoints } from './media';
import { moderationEndpoints } from './moderation';
import { noticeEndpoints } from './notices';
import { privacyEndpoints } from './privacy';
import { profileEndpoints } from './profiles';
import { safetyEndpoints } from './safety';
import { serviceEndpoints } from './service';
import { subscriptionEndpoints } from './subscriptions';
import { viewEndpoints } from './views';

/** Every HTTP route. The server, the app and the OpenAPI document are all built from this table. */
export const endpoints = {
  ...serviceEndpoints,
  ...accountEndpoints,
  ...privacyEndpoints,
  ...meEndpoints,
  ...geoEndpoints,
  ...profileEndpoints,
  ...mediaEndpoints,
  ...discoveryEndpoints,
  ...matchEndpoints,
  ...chatEndpoints,
  ...dateEndpoints,
  ...viewEndpoints,
  ...subscriptionEndpoints,
  ...noticeEndpoints,
  ...safetyEndpoints,
  ...moderationEndpoints,
};
