import { userEvent } from '@testing-library/react-native';
import { DeviceDateInput } from '@/services/core/DeviceDateInput';
import { createFakeDevice } from '../../app-logic/support/fakeDevice';
import { buildMe } from '../../app-logic/support/builders';
import { createFakeCapture } from '../../app-logic/support/fakeCapture';
import { createFakeServer } from './fakeServer';
import { createFakeRealtime } from './realtime';
import { createFakeSharing } from './sharing';

/** Fake services and a fake server for one test. Pass `me: null` to start signed out. */
export function createTestEnvironment({ me = buildMe(), handlers = {}, services = {} } = {}) {
  return {
    server: createFakeServer({ getMe: me, ...handlers }),
    user: userEvent.setup(),
    services: {
      ...createFakeDevice({ signedIn: me !== null }),
      apiUrl: 'http://server.invalid',
      DateInput: DeviceDateInput,
      capture: createFakeCapture(),
      realtime: createFakeRealtime(),
      sharing: createFakeSharing(),
      billing: null,
      ...services,
    },
  };
}
