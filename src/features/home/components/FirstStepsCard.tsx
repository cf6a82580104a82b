import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Badge, Card, Icon, ListRow } from "@/shared/design";
import type { CreationKind } from "./CreationSheets";
import type { EducatorCardProps } from "./HomeCardProps";

const STEPS = [
  { flag: "hasClient", kind: "client", icon: "account-plus-outline" },
  { flag: "hasTransactions", kind: "import", icon: "tray-arrow-up" },
  { flag: "hasLimit", kind: "limit", icon: "gauge" },
  { flag: "hasPlan", kind: "plan", icon: "clipboard-text-outline" },
] as const;

interface FirstStepsCardProps extends EducatorCardProps {
  onStart(kind: CreationKind): void;
}

/** A new account's checklist, shown until every step is done. */
export function FirstStepsCard({ home: { firstSteps }, onStart }: FirstStepsCardProps): ReactNode {
  const { t } = useTranslation();
  const doneCount = STEPS.filter(({ flag }) => firstSteps[flag]).length;
  if (doneCount === STEPS.length) return null;

  function renderStep({ flag, kind, icon }: (typeof STEPS)[number]): ReactNode {
    const title = t(`home.steps.${kind}.title`);
    if (firstSteps[flag]) {
      return (
        <ListRow
          key={kind}
          leading={<Avatar icon="check" accent="green" />}
          title={title}
          titleColor="onSurfaceVariant"
          subtitle={t("home.stepDone")}
        />
      );
    }
    // Every later step needs a client.
    const isAvailable = kind === "client" || firstSteps.hasClient;
    return (
      <ListRow
        key={kind}
        requiresConnection
        leading={<Avatar icon={icon} accent={isAvailable ? "teal" : "slate"} />}
        title={title}
        subtitle={t(`home.steps.${kind}.description`)}
        trailing={isAvailable && <Icon name="chevron-right" color="onSurfaceVariant" />}
        onPress={isAvailable ? () => onStart(kind) : undefined}
      />
    );
  }

  const progress = t("common.partOfTotal", { part: doneCount, total: STEPS.length });
  return (
    <Card isList title={t("home.firstSteps")} accessory={<Badge tone="info" label={progress} />}>
      {STEPS.map(renderStep)}
    </Card>
  );
}
