export { inTouch, lockPair, notAvailable, requireVisible, visibleTo } from './rule';
