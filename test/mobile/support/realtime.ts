import { createSocketClient } from '@/services/realtime/socketClient';
import { createSocketEmitter } from '../../app-logic/support/socketEmitter';

/** The real socket client on an in-process transport, which tests control through `emitter`. */
export const createFakeRealtime = (emitter = createSocketEmitter()) => ({
  ...createSocketClient(emitter.transport),
  emitter,
});
