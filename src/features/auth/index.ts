export { SessionGate } from "./components/SessionGate";
export { SignOutRow } from "./components/SignOutRow";
export { endSession, restoreSession } from "./utils/session";
