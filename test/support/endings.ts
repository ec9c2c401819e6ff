import type { Couple } from './couple';
import { addMember, type Member } from './members';
import type { TestServer } from './server';

/** Returns the undo. */
export async function suspend(server: TestServer, member: Member) {
  const [reporter, moderator] = await Promise.all([
    addMember(server),
    addMember(server, { role: 'moderator' }),
  ]);
  const report = await reporter.api.report({ body: { userId: member.id, reason: 'harassment' } });
  const { id } = await moderator.api.decideReport({ params: report, body: { action: 'suspend' } });
  return () => moderator.api.undoModerationAction({ params: { id } });
}

/** Every way in which Ana can go from Ben's chats. */
export const ENDINGS = {
  unmatch: ({ ana, matchId }) => ana.api.unmatch({ params: { id: matchId } }),
  block: ({ ana, ben }) => ana.api.block({ body: { userId: ben.id } }),
  suspension: ({ ana }, server) => suspend(server, ana),
  deletion: ({ ana }) => ana.api.deleteAccount(),
} satisfies Record<string, (couple: Couple, server: TestServer) => Promise<unknown>>;
