export { isBarred } from './departed';
