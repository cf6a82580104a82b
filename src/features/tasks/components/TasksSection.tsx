import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { PagedList, QueryBoundary } from "@/shared/components";
import { Badge, Card, FloatingButton, ProgressBar, StateMessage } from "@/shared/design";
import { useIsEducator, type ClientSectionProps } from "@/shared/hooks";
import { useTasks } from "../hooks/taskQueries";
import { TaskFormSheet } from "./TaskFormSheet";
import { TaskRow } from "./TaskRow";
import { TaskSheet } from "./TaskSheet";

function TaskProgressCard({ counts }: { counts: Schema<"TaskCounts"> }): ReactNode {
  const { t } = useTranslation();
  const total = counts.open + counts.done;
  const overdueBadge = counts.overdue > 0 && (
    <Badge tone="warning" label={t("tasks.overdueCount", { count: counts.overdue })} />
  );
  return (
    <Card
      title={t("tasks.progress", { done: counts.done, total })}
      accessory={overdueBadge}
      style={styles.progress}
    >
      <ProgressBar fraction={counts.done / total} />
    </Card>
  );
}

export function TasksSection({ clientId }: ClientSectionProps): ReactNode {
  const { t } = useTranslation();
  const isEducator = useIsEducator();
  const query = useTasks(clientId);
  const [isAdding, setIsAdding] = useState(false);
  const [openTask, setOpenTask] = useState<Schema<"Task"> | null>(null);
  const emptyState = (
    <StateMessage
      icon="checkbox-marked-circle-outline"
      title={t("tasks.emptyTitle")}
      description={t(isEducator ? "tasks.emptyForEducator" : "tasks.emptyForClient")}
    />
  );
  return (
    <>
      <QueryBoundary query={query}>
        {({ items, counts }) => (
          <PagedList
            query={query}
            items={items}
            header={items.length > 0 && <TaskProgressCard counts={counts} />}
            emptyState={emptyState}
            getKey={(task) => task.id}
            renderRow={(task) => (
              <TaskRow clientId={clientId} task={task} onPress={() => setOpenTask(task)} />
            )}
          />
        )}
      </QueryBoundary>
      {isEducator && <FloatingButton label={t("tasks.add")} onPress={() => setIsAdding(true)} />}
      {isAdding && <TaskFormSheet clientId={clientId} onClose={() => setIsAdding(false)} />}
      {openTask && (
        <TaskSheet clientId={clientId} task={openTask} onClose={() => setOpenTask(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { marginVertical: spacing.xs } });
