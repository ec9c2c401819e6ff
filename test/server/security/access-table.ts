import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { facelessPhotoFile } from '../../support/media-fixtures';

/** The columns of the tables. The owner is last, because their request may delete the resource. */
export const ROLES = ['signedOut', 'unconfirmed', 'suspended', 'stranger', 'blocked', 'moderator', 'owner'];

const expectForAnyone = (status) => [status, status, status, status, status, status, status];
const expectForAccounts = (status) => [401, status, status, status, status, status, status];
const expectForMembers = (status) => [401, 403, 403, status, status, status, status];
const expectUnlessBlocked = (status) => [401, 403, 403, status, 404, status, status];
const expectForOwner = (status) => [401, 403, 403, 404, 404, 404, status];
const expectForModerator = (status) => [401, 403, 403, 403, 403, status, 403];

const photo = await openAsBlob(await facelessPhotoFile());

function buildUploadForm() {
  const form = new FormData();
  form.set('kind', 'photo');
  form.set('file', photo);
  return form;
}

const buildCredentials = () => ({
  body: {
    email: `${randomUUID()}@example.com`,
    password: 'a long password',
    dob: '1990-01-01',
    code: '000000',
  },
});
const buildNoInput = () => ({});
const buildUserParams = ({ userId }) => ({ params: { userId } });
const PREFERENCES = { genders: ['woman'], ageMin: 18, ageMax: 99, maxKm: 50, intents: ['either'] };

/** For each endpoint: the expected status for each of `ROLES`, and a function from ids to a valid input. */
export const ROUTE_ACCESS = {
  health: [expectForAnyone(200), buildNoInput],
  support: [expectForAnyone(200), buildNoInput],
  openApi: [expectForAnyone(200), buildNoInput],
  listInterests: [expectForAnyone(200), buildNoInput],

  signUp: [expectForAnyone(200), buildCredentials],
  requestCode: [expectForAnyone(202), buildCredentials],
  // A bearer token does not replace the code, password or refresh token.
  verifyCode: [expectForAnyone(422), buildCredentials],
  resetPassword: [expectForAnyone(422), buildCredentials],
  logIn: [expectForAnyone(401), buildCredentials],
  refresh: [expectForAnyone(401), () => ({ body: { refreshToken: 'unknown' } })],
  logOut: [expectForAnyone(204), () => ({ body: { refreshToken: 'unknown' } })],

  getMe: [expectForAccounts(200), buildNoInput],
  deleteAccount: [expectForAccounts(204), buildNoInput],
  exportAccount: [expectForMembers(200), buildNoInput],
  updateProfile: [
    expectForMembers(200),
    () => ({
      body: {
        displayName: 'Ana',
        gender: 'Woman',
        genderGroup: 'woman',
        intent: 'either',
        bio: 'Hello',
        interests: ['climbing'],
      },
    }),
  ],
  setPreferences: [expectForMembers(200), () => ({ body: PREFERENCES })],
  setLocation: [expectForMembers(200), () => ({ body: { lat: 38.7, lng: -9.1, place: 'Lisbon' } })],
  updateSettings: [
    expectForMembers(200),
    () => ({ body: { paused: false, hideDistance: true, timeZone: 'Europe/Lisbon' } }),
  ],
  goLive: [expectForMembers(200), buildNoInput],
  findCity: [expectForMembers(200), () => ({ body: { query: 'Lisbon' } })],

  uploadMedia: [expectForMembers(200), () => ({ body: buildUploadForm() })],
  getMedia: [expectForOwner(200), ({ videoId }) => ({ params: { id: videoId } })],
  updateMedia: [
    expectForOwner(200),
    ({ videoId }) => ({
      params: { id: videoId },
      body: { prompt: 'My perfect Sunday', caption: 'Hello', draft: false },
    }),
  ],
  deleteMedia: [expectForOwner(204), ({ photoIds }) => ({ params: { id: photoIds[1] } })],
  orderPhotos: [expectForOwner(204), ({ photoIds }) => ({ body: { ids: photoIds } })],

  discover: [expectForMembers(200), buildNoInput],
  recheckCards: [expectForMembers(200), ({ userId }) => ({ body: { userIds: [userId] } })],
  getProfile: [expectUnlessBlocked(200), buildUserParams],
  recordView: [expectUnlessBlocked(204), buildUserParams],
  swipe: [
    [401, 403, 403, 200, 404, 200, 422],
    ({ userId }) => ({ body: { toUserId: userId, action: 'like' } }),
  ],
  rewind: [[401, 403, 403, 402, 402, 402, 200], buildNoInput],

  listMatches: [expectForMembers(200), () => ({ query: { only: 'new' } })],
  listPastMatches: [expectForMembers(200), buildNoInput],
  getMatch: [expectForOwner(200), ({ matchId }) => ({ params: { id: matchId } })],
  // Idempotent for a member of the match, whatever ended it.
  unmatch: [[401, 403, 403, 404, 204, 404, 204], ({ matchId }) => ({ params: { id: matchId } })],
  listMessages: [expectForOwner(200), ({ conversationId }) => ({ params: { id: conversationId } })],

  listDates: [expectForMembers(200), buildNoInput],
  logDate: [
    expectForOwner(200),
    ({ matchId }) => ({
      params: { id: matchId },
      body: { scheduledAt: '2090-01-01T19:00:00Z', placeLabel: 'Café' },
    }),
  ],
  moveDate: [
    expectForOwner(200),
    ({ futureDateId }) => ({
      params: { id: futureDateId },
      body: { scheduledAt: '2090-01-01T19:00:00Z', placeLabel: 'Café' },
    }),
  ],
  cancelDate: [expectForOwner(204), ({ futureDateId }) => ({ params: { id: futureDateId } })],
  // A blocked member is told only that rating is closed, as after a deletion.
  rateDate: [
    [401, 403, 403, 404, 409, 404, 200],
    ({ pastDateId }) => ({ params: { id: pastDateId }, body: { answer: 'maybe' } }),
  ],

  listViews: [expectForMembers(200), buildNoInput],
  verifySubscription: [expectForMembers(200), () => ({ body: { receipt: `sample:yearly:${randomUUID()}` } })],
  listNotices: [expectForMembers(200), buildNoInput],
  markNoticesSeen: [expectForMembers(204), () => ({ body: { ids: [randomUUID()] } })],
  registerDevice: [expectForMembers(204), () => ({ body: { token: randomUUID(), platform: 'ios' } })],

  listBlocks: [expectForMembers(200), buildNoInput],
  unblock: [expectForMembers(204), buildUserParams],
  // Blocking first does not protect the owner from a block or a report.
  block: [[401, 403, 403, 204, 204, 204, 422], ({ userId }) => ({ body: { userId } })],
  report: [
    [401, 403, 403, 200, 200, 200, 422],
    ({ userId }) => ({ body: { userId, reason: 'fake', note: 'A note' } }),
  ],

  listReports: [expectForModerator(200), buildNoInput],
  getReport: [expectForModerator(200), ({ reportId }) => ({ params: { id: reportId } })],
  decideReport: [
    expectForModerator(200),
    ({ reportId }) => ({ params: { id: reportId }, body: { action: 'hide_media' } }),
  ],
  listModerationActions: [expectForModerator(200), buildNoInput],
  undoModerationAction: [expectForModerator(200), ({ actionId }) => ({ params: { id: actionId } })],
};

const OWNER_ONLY = [401, 403, 403, 'not_found', 'not_found', 'not_found', 'accepted'];

/** For each client event: the handshake status or the result for each of `ROLES`, and its valid fields. */
export const SOCKET_ACCESS = {
  'message.send': [
    OWNER_ONLY,
    ({ conversationId }) => ({ conversationId, tempId: randomUUID(), body: 'Hello' }),
  ],
  typing: [OWNER_ONLY, ({ conversationId }) => ({ conversationId })],
  delivered: [OWNER_ONLY, ({ conversationId }) => ({ conversationId, upTo: 1 })],
  read: [OWNER_ONLY, ({ conversationId }) => ({ conversationId, upTo: 1 })],
  ping: [expectForMembers('accepted'), buildNoInput],
};
