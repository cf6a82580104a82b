import type { ReactNode } from "react";
import { CardPage } from "../../../website/components/CardPage.tsx";
import { usePage } from "../../../website/PageContext.ts";
import type { ConnectResult } from "../schemas.ts";

export function ConnectResultPage({ result }: { result: ConnectResult }): ReactNode {
  const { t } = usePage();
  return (
    <CardPage title={t(`banks.${result}.title`)} description={t(`banks.${result}.description`)} />
  );
}
