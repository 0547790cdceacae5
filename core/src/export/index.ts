export { documentOf, fileNameOf } from './document';
export { briefingHtml, escapeHtml } from './html';
export { cardOf, documentText, levelName, shareText, verdictLine } from './text';
export type { BriefingDocument, DocumentLine, DocumentSection } from './types';
