export type RouteTables = Record<never, never>;
