import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { UserDataProvider } from "@/shared/query/UserDataProvider";
import { useSessionStore } from "@/shared/stores/sessionStore";
import { useUserRefresh } from "../hooks/useUserRefresh";
import { useBackgroundLock } from "../hooks/useBackgroundLock";
import { useSecurityStore } from "../utils/securityStore";
import { LockScreen } from "./LockScreen";
import { SignInScreen } from "./SignInScreen";

/** Mounts `children` at the first unlock. A later lock only hides them, so that typed text survives it. */
function LockGate({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useSecurityStore((state) => state.isLocked);
  const isHidden = useBackgroundLock() || isLocked;
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) setWasUnlocked(true);
  useUserRefresh();
  return (
    <>
      {wasUnlocked && (
        <View
          aria-hidden={isHidden}
          collapsable={false}
          style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
        >
          {children}
        </View>
      )}
      {isLocked && <LockScreen />}
    </>
  );
}

/** Shows `children` only to a signed-in user who has passed the lock. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const user = useSessionStore((state) => state.session?.user);
  if (!user) return <SignInScreen />;
  return (
    <UserDataProvider key={user.id} user={user}>
      <LockGate>{children}</LockGate>
    </UserDataProvider>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: "none" } });
