export { BiometricOffer } from "./components/BiometricOffer";
export { SecuritySettings } from "./components/SecuritySettings";
export { SessionGate } from "./components/SessionGate";
export { SignOutRow } from "./components/SignOutRow";
export { endSession, restoreSession } from "./utils/session";
