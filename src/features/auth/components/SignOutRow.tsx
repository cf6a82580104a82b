import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet } from "@/shared/components";
import { ListRow } from "@/shared/design";
import { useAuthActions } from "../hooks/useAuthActions";
import { useSecurityStore } from "../utils/securityStore";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { signOutUser, disableBiometricSignIn } = useAuthActions();
  const hasDeviceToken = useSecurityStore((state) => state.settings.deviceToken !== null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="logout"
        title={t("auth.signOut")}
        titleColor="negative"
        onPress={hasDeviceToken ? () => setIsSheetOpen(true) : signOutUser}
      />
      {isSheetOpen && (
        <MenuSheet
          title={t("auth.signOut")}
          subtitle={t("auth.signOutDescription")}
          onClose={() => setIsSheetOpen(false)}
          items={[
            {
              icon: "fingerprint",
              title: t("auth.signOutKeepingFingerprint"),
              onPress: signOutUser,
            },
            {
              icon: "fingerprint-off",
              title: t("auth.signOutRemovingFingerprint"),
              onPress: () => disableBiometricSignIn().then(signOutUser),
            },
          ]}
        />
      )}
    </>
  );
}
