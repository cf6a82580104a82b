export { EntryFormSheet, type EntryFields } from "./components/EntryFormSheet";
