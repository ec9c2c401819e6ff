import { randomUUID } from 'node:crypto';

export async function fileReport(reporter, reported, reason = 'fake', note?) {
  const { id } = await reporter.api.report({ body: { userId: reported.id, reason, note } });
  return id;
}

export const decideReport = (moderator, id, action, mediaId?) =>
  moderator.api.decideReport({ params: { id }, body: { action, mediaId } });

export const listMatchIds = async (member) =>
  (await member.api.listMatches({ query: {} })).items.map(({ id }) => id);

export const isInDeck = async (viewer, candidate) =>
  (await viewer.api.recheckCards({ body: { userIds: [candidate.id] } })).items.length === 1;

export const fetchStatus = async (url) => (await fetch(url, { method: 'HEAD' })).status;

/** A unique string that can be searched for in responses, logs and tables. */
export const createMarker = () => `marker-${randomUUID().slice(0, 13)}`;
