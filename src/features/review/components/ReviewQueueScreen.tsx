import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import {
  AmountVisibilityButton,
  QueryBoundary,
  ScreenLayout,
  VirtualList,
} from "@/shared/components";
import { Button, Card, StateMessage, SwitchRow } from "@/shared/design";
import { useAssignCategory, useReviewGroups } from "../hooks/reviewQueries";
import { CategorySheet } from "./CategorySheet";
import { ReviewGroupCard } from "./ReviewGroupCard";

function getGroupKey({ isInflow, merchantKey }: Schema<"ReviewGroup">): string {
  return `${isInflow} ${merchantKey}`;
}

export function ReviewQueueScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactNode {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useReviewGroups(clientId);
  const assignCategory = useAssignCategory(clientId);
  const [savesRule, setSavesRule] = useState(false);
  const [correctedGroup, setCorrectedGroup] = useState<Schema<"ReviewGroup"> | null>(null);
  const closeSheet = (): void => setCorrectedGroup(null);

  const ruleSwitch = (
    <Card isList>
      <SwitchRow
        title={t("review.rememberChoices")}
        subtitle={t("review.rememberChoicesDescription")}
        isOn={savesRule}
        onChange={setSavesRule}
      />
    </Card>
  );
  const emptyState = (
    <StateMessage
      icon="check-all"
      tone="positive"
      title={t("review.emptyTitle")}
      description={t("review.emptyDescription")}
    >
      <Button variant="tonal" label={t("common.done")} onPress={navigation.goBack} />
    </StateMessage>
  );
  return (
    <ScreenLayout title={t("review.title")} actions={<AmountVisibilityButton />}>
      <QueryBoundary query={query}>
        {({ items }) => (
          <VirtualList
            query={query}
            data={items}
            keyExtractor={getGroupKey}
            // The key resets the card's state when the list recycles it for another group.
            renderItem={({ item }) => (
              <ReviewGroupCard
                key={getGroupKey(item)}
                clientId={clientId}
                group={item}
                savesRule={savesRule}
                onCorrect={() => setCorrectedGroup(item)}
              />
            )}
            header={items.length > 0 && ruleSwitch}
            emptyState={emptyState}
          />
        )}
      </QueryBoundary>
      {correctedGroup && (
        <CategorySheet
          clientId={clientId}
          title={correctedGroup.merchantName}
          isInflow={correctedGroup.isInflow}
          onSave={(categoryId) =>
            assignCategory
              .mutateAsync({ transactionIds: correctedGroup.transactionIds, categoryId, savesRule })
              .then(closeSheet)
          }
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}
