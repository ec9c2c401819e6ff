import { isolateBidiText } from './text';

/** The list label of a member who has deleted their account. */
export const DELETED_MEMBER_LABEL = 'Deleted account';

/** A name for use inside a sentence. `displayName` is null for a deleted or hidden account. */
export const formatMemberName = (displayName: string | null): string =>
  displayName === null ? 'this person' : isolateBidiText(displayName);
