import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList, QueryBoundary } from "@/shared/components";
import { FloatingButton, StateMessage } from "@/shared/design";
import { useIsEducator, type ClientSectionProps } from "@/shared/hooks";
import { usePlans } from "../hooks/planQueries";
import { GeneratePlanSheet } from "./GeneratePlanSheet";
import { PlanRow } from "./PlanRow";

export function PlansSection({ clientId }: ClientSectionProps): ReactNode {
  const { t } = useTranslation();
  const isEducator = useIsEducator();
  const query = usePlans(clientId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const emptyState = (
    <StateMessage
      icon="clipboard-text-outline"
      title={t("plans.emptyTitle")}
      description={t(isEducator ? "plans.emptyForEducator" : "plans.emptyForClient")}
    />
  );
  return (
    <>
      <QueryBoundary query={query}>
        {({ items }) => (
          <PagedList
            query={query}
            items={items}
            emptyState={emptyState}
            getKey={(plan) => plan.id}
            renderRow={(plan) => <PlanRow clientId={clientId} plan={plan} />}
          />
        )}
      </QueryBoundary>
      {isEducator && (
        <FloatingButton label={t("plans.generateForMonth")} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <GeneratePlanSheet clientId={clientId} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
