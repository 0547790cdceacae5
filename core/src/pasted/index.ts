export { decodePasted, NOT_RECOGNISED, type PastedItem } from './decode';
export { splitPasted, type PastedKind } from './split';
