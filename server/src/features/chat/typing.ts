import type { Context } from '../../platform/context';
import type { RateLimit } from '../../platform/rate-limits';
import { requireConversation } from './history';

const TYPING: RateLimit = {
  name: 'typing',
  points: 120,
  seconds: 60,
  scope: 'process',
  message: 'Typing was reported too often.',
};

export async function relayTyping(ctx: Context, userId: string, conversationId: string): Promise<void> {
  await ctx.limits.spend(TYPING, userId);
  const { otherId } = await requireConversation(ctx, userId, conversationId);
  ctx.signal({ type: 'event', to: [otherId], event: { type: 'typing', conversationId } });
}
