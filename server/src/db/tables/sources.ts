export type SourcesTables = Record<never, never>;
