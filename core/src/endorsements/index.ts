export {
  NEED_NAMES,
  NO_MATCH,
  advise,
  scenarioProblem,
  type Advice,
  type AdvisedEndorsement,
} from './advise';
export {
  STAGE_NAMES,
  endorsementLibrarySchema,
  groupByStage,
  type Endorsement,
  type EndorsementLibrary,
} from './library';
export { searchLibrary } from './search';
