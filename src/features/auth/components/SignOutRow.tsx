import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/shared/design";
import { useApi, useServices } from "@/shared/hooks";
import { endSession } from "../utils/session";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const services = useServices();
  const handlePress = (): Promise<unknown> =>
    Promise.allSettled([api.DELETE("/sessions/current"), endSession(services, null)]);
  return (
    <ListRow icon="logout" title={t("auth.signOut")} titleColor="negative" onPress={handlePress} />
  );
}
