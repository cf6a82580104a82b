import type { ReactNode } from "react";
import { UserDataProvider } from "@/shared/query/UserDataProvider";
import { useSessionStore } from "@/shared/stores/sessionStore";
import { useUserRefresh } from "../hooks/sessionQueries";
import { SignInScreen } from "./SignInScreen";

function SignedInContent({ children }: { children: ReactNode }): ReactNode {
  useUserRefresh();
  return children;
}

/** Shows `children` only to a signed-in user. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const user = useSessionStore((state) => state.session?.user);
  if (!user) return <SignInScreen />;
  return (
    <UserDataProvider key={user.id} user={user}>
      <SignedInContent>{children}</SignedInContent>
    </UserDataProvider>
  );
}
