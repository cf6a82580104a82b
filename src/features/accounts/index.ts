export { AccountAvatar } from "./components/AccountAvatar";
export { AccountFormFields } from "./components/AccountFormFields";
export { AccountsSection } from "./components/AccountsSection";
export { useAccounts, type AccountFields } from "./hooks/accountQueries";
