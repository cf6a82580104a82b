import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { useIsRestoring, type RefetchOptions } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "@/services/api";
import { Button, Skeleton, StateMessage } from "../design";
import { useIsOffline, useRefetchOnFocus, useServices } from "../hooks";
import { checkConnection } from "../query/connection";
import { describeError } from "../utils";
import { ScrollPage } from "./ScrollPage";

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(options?: RefetchOptions): Promise<unknown>;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  /** The content starts with a hero card, and so does its skeleton. */
  hasHero?: boolean;
  children(data: Data): ReactNode;
}

/** Keeps a state's button reachable with large text. A sheet scrolls by itself. */
function StatePage({ children }: { children: ReactNode }): ReactNode {
  return useBottomSheetInternal(true) ? children : <ScrollPage>{children}</ScrollPage>;
}

/**
 * Shows the query's data, cached data included, or else its loading, offline or error state.
 * It refetches whenever the user returns to its screen.
 */
export function QueryBoundary<Data>({
  query,
  hasHero,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isOffline = useIsOffline();
  const isRestoring = useIsRestoring();
  useRefetchOnFocus(query.refetch);

  if (isRestoring) return null;
  if (getErrorCode(query.error) === "not_found")
    return (
      <StateMessage icon="file-question-outline" tone="neutral" title={t("errors.api.not_found")} />
    );
  if (query.data !== undefined) return children(query.data);
  if (isOffline) {
    return (
      <StatePage>
        <StateMessage
          icon="cloud-off-outline"
          tone="neutral"
          title={t("errors.offlineTitle")}
          description={t("errors.offlineDescription")}
        >
          <Button
            variant="tonal"
            label={t("common.retry")}
            onPress={() => checkConnection(services)}
          />
        </StateMessage>
      </StatePage>
    );
  }
  if (!query.error) return <Skeleton hasHero={hasHero} />;
  return (
    <StatePage>
      <StateMessage
        icon="alert-circle-outline"
        tone="negative"
        title={t("errors.loadTitle")}
        description={describeError(query.error)}
      >
        <Button label={t("common.retry")} onPress={query.refetch} />
      </StateMessage>
    </StatePage>
  );
}
