export { lockPair, lockProfile } from './locks';
export { hasEnabledAccount, inTouch, notAvailable, requireVisible, visibleTo } from './rule';
