export function reportCrash(error: unknown): void {
  window.reportError(error);
}
