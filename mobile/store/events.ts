import { createAction, type PayloadAction } from '@reduxjs/toolkit';
import type { ServerEvent } from '@second-take/contract';

type SignOutCause = 'user' | 'refreshRejected' | 'noTokens';

export const signedOut = createAction<SignOutCause>('signedOut');

/** Dispatched after an outage. Server events may have been missed, so listeners refetch. */
export const reconnected = createAction('reconnected');

/** Dispatched after blocking `userId`. Each slice removes its data about that member. */
export const memberBlocked = createAction<{ userId: string }>('memberBlocked');

export const serverEventReceived = createAction<ServerEvent>('serverEventReceived');

type Received<Type> = PayloadAction<Extract<ServerEvent, { type: Type }>>;

// Without `& object`, TypeScript does not infer the action type in `startListening({ matcher })`.
type Matcher<Type> = ((action: unknown) => action is Received<Type>) & object;

/** Matches server events of these types, in `startListening({ matcher })` and `builder.addMatcher`. */
export const isServerEvent =
  <Type extends ServerEvent['type']>(...types: Type[]): Matcher<Type> =>
  (action): action is Received<Type> =>
    serverEventReceived.match(action) && types.some((type) => type === action.payload.type);
