import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { showErrorToast, showToast } from "@/shared/utils";
import { useSetTaskDone } from "./taskQueries";

interface TaskCompletion {
  /** Changes at once, and reverts if the request fails. */
  isDone: boolean;
  setDone(done: boolean): void;
}

export function useTaskCompletion(clientId: string, task: Schema<"Task">): TaskCompletion {
  const { t } = useTranslation();
  const { mutateAsync, isPending, variables } = useSetTaskDone(clientId);
  const taskId = task.id;

  function setDone(done: boolean): void {
    const undoAction = {
      label: t("common.undo"),
      onPress: () => mutateAsync({ taskId, done: !done }).catch(showErrorToast),
    };
    mutateAsync({ taskId, done }).then(
      () => showToast(t(done ? "tasks.completed" : "tasks.reopened"), undoAction),
      showErrorToast,
    );
  }

  // The list recycles rows, so `variables` can belong to another task.
  return { isDone: isPending && variables.taskId === taskId ? variables.done : task.done, setDone };
}
