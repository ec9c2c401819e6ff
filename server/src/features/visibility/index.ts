export { lockPair, lockProfile } from './locks';
export { hasEnabledAccount, inTouch, type Member, notAvailable, requireVisible, visibleTo } from './rule';
