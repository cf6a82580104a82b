export { AccountAvatar } from "./components/AccountAvatar";
export { AccountFormFields } from "./components/AccountFormFields";
export { AccountFormSheet } from "./components/AccountFormSheet";
export { AccountRow } from "./components/AccountRow";
export { useAccounts, type AccountFields } from "./hooks/accountQueries";
