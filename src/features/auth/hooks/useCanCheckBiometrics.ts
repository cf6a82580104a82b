import { MAX_FAILURE_COUNT, useSecurityStore } from "../utils/securityStore";

/** False after three failures, until the password is entered, and on a phone with no enrolled fingerprint. */
export function useCanCheckBiometrics(): boolean {
  return useSecurityStore(
    (state) => state.isBiometricsAvailable && state.settings.failureCount < MAX_FAILURE_COUNT,
  );
}
