export { createFakeCapture } from '../../app-logic/support/fakeCapture';
