export { TransactionListScreen } from "./components/TransactionListScreen";
export { TransactionRow } from "./components/TransactionRow";
export { TransactionSheet } from "./components/TransactionSheet";
export { TransactionsSection } from "./components/TransactionsSection";
export { useRecentTransactions, type TransactionFilter } from "./hooks/transactionQueries";
