import type { StaticScreenProps } from "@react-navigation/native";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCode, type Schema } from "@/services/api";
import { QueryBoundary, ScreenLayout, ScrollPage } from "@/shared/components";
import { Button, Spinner, StateMessage } from "@/shared/design";
import { useDateFormatter, useIsEducator } from "@/shared/hooks";
import { showErrorToast } from "@/shared/utils";
import { usePlan, useRetryPlan, type PlanPath, type PlanProps } from "../hooks/planQueries";
import { ActionsCard } from "./ActionsCard";
import { EditPlanButton } from "./EditPlanButton";
import { PlanFooter, PlanRemovalButtons } from "./PlanButtons";
import { PlanSummaryCard } from "./PlanSummaryCard";
import { SharePlanButton } from "./SharePlanButton";
import { TopCategoriesCard } from "./TopCategoriesCard";

function GeneratingPlan(): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="clipboard-text-clock-outline"
      title={t("plans.generatingTitle")}
      description={t("plans.generatingDescription")}
    >
      <Spinner size="large" />
    </StateMessage>
  );
}

function FailedPlan(props: PlanProps): ReactNode {
  const { t } = useTranslation();
  const retryPlan = useRetryPlan(props.path);
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="negative"
      title={t("plans.failedTitle")}
      description={t("plans.failedDescription")}
    >
      <Button
        requiresConnection
        label={t("common.retry")}
        isLoading={retryPlan.isPending}
        onPress={() => retryPlan.mutateAsync().catch(showErrorToast)}
      />
      <PlanRemovalButtons {...props} />
    </StateMessage>
  );
}

function ReadyPlan(props: PlanProps): ReactNode {
  const isEducator = useIsEducator();
  return (
    <>
      <PlanSummaryCard {...props} />
      <TopCategoriesCard {...props} />
      <ActionsCard {...props} />
      {isEducator && <PlanRemovalButtons {...props} />}
    </>
  );
}

const CONTENT_BY_STATUS: Record<Schema<"Plan">["status"], ComponentType<PlanProps>> = {
  generating: GeneratingPlan,
  failed: FailedPlan,
  ready: ReadyPlan,
};

export function PlanScreen({ route: { params: path } }: StaticScreenProps<PlanPath>): ReactNode {
  const { t } = useTranslation();
  const isEducator = useIsEducator();
  const formatDate = useDateFormatter();
  const query = usePlan(path);
  // The cache can still hold a plan that was since withdrawn or deleted.
  const plan = getErrorCode(query.error) === "not_found" ? undefined : query.data;
  const title = plan
    ? t("plans.monthPlan", { month: formatDate(plan.month, "monthName") })
    : t("plans.plan");
  const readyControls = plan?.status === "ready" && {
    actions: (
      <>
        {isEducator && <EditPlanButton path={path} plan={plan} />}
        <SharePlanButton path={path} fileName={plan.fileName} />
      </>
    ),
    footer: <PlanFooter path={path} plan={plan} />,
  };
  return (
    <ScreenLayout title={title} {...readyControls}>
      <QueryBoundary hasHero query={query}>
        {(loadedPlan) => {
          const Content = CONTENT_BY_STATUS[loadedPlan.status];
          return (
            <ScrollPage onRefresh={query.refetch}>
              <Content path={path} plan={loadedPlan} />
            </ScrollPage>
          );
        }}
      </QueryBoundary>
    </ScreenLayout>
  );
}
