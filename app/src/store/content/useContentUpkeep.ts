export function useContentUpkeep(): void {}
