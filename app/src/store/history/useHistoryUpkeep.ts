export function useHistoryUpkeep(): void {}
