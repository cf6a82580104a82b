export { LeadFormSheet } from "./components/LeadFormSheet";
export { LeadsScreen, type LeadsParams } from "./components/LeadsScreen";
export { useLeads } from "./hooks/leadQueries";
export { searchLeads } from "./utils/leads";
