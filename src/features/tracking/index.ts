export { HistoryChart } from "./components/HistoryChart";
export { RecordList } from "./components/RecordList";
export type {
  RecordFields,
  RecordFormProps,
  RecordPage,
  RecordRowProps,
  TotalsCardProps,
} from "./types";
export { useRecords } from "./hooks/recordQueries";
