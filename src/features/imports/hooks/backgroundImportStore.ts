import { create } from "zustand";
import type { ImportPath } from "./importQueries";

/** The import whose screen the user left while its file was being read. */
export const useBackgroundImportStore = create<{ path: ImportPath | null }>(() => ({ path: null }));

export function setBackgroundImport(path: ImportPath | null): void {
  useBackgroundImportStore.setState({ path });
}
