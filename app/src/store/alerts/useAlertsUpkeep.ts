export function useAlertsUpkeep(): void {}
