export { documentOf } from './document';
export { fileNameOf } from './fileName';
export { briefingHtml } from './html';
export { briefingText, cardOf, levelName, shareText, verdictLine } from './text';
export type { BriefingDocument, DocumentLine, DocumentSection } from './types';
