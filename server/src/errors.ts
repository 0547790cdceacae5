export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** Schema faults on one line, each after the name of its field. */
export const describeIssues = (issues: readonly { path: PropertyKey[]; message: string }[]) =>
  issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
