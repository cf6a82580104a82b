import { useUser } from "./useUser";

/** For components that both roles use: only an educator gets the coaching controls. */
export function useIsEducator(): boolean {
  return useUser().role === "educator";
}
