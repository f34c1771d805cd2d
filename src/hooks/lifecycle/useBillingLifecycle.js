export function useBillingLifecycle() {}
