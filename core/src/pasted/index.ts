export { decodePasted, type PastedItem } from './decode';
export { splitPasted, type PastedKind } from './split';
