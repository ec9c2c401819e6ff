export { lockPair, lockProfile } from './locks';
export { inTouch, notAvailable, requireVisible, visibleTo } from './rule';
