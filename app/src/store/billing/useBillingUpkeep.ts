export function useBillingUpkeep(): void {}
