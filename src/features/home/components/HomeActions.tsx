import type { ReactNode } from "react";
import { NotificationBell } from "@/features/notifications";
import { AmountVisibilityButton } from "@/shared/components";

/** The header buttons of both roles' Home. */
export function HomeActions(): ReactNode {
  return (
    <>
      <AmountVisibilityButton />
      <NotificationBell />
    </>
  );
}
