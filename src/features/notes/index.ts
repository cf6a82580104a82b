export { NoteFormSheet } from "./components/NoteFormSheet";
export { NotesSection } from "./components/NotesSection";
