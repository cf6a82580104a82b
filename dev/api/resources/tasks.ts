import type { Schema } from "@/services/api";
import {
  addRecord,
  createPage,
  defineHandler,
  findRecord,
  generateId,
  removeRecord,
  type Handler,
} from "../handler";

type Task = Schema<"Task">;

export function createTask(fields: Partial<Task> = {}): Task {
  return {
    id: generateId(),
    title: "Cancel unused streaming",
    detail: "",
    dueDate: null,
    done: false,
    isOverdue: false,
    completedAt: null,
    ...fields,
  };
}

export function createTaskState(): { tasks: Task[] } {
  return { tasks: [] };
}

export function createTaskHandlers({ tasks }: { tasks: Task[] }): Handler[] {
  const listPath = "/clients/{clientId}/tasks";
  const itemPath = `${listPath}/{taskId}` as const;
  return [
    defineHandler("get", listPath, () => ({
      ...createPage(tasks),
      counts: {
        open: tasks.filter((task) => !task.done).length,
        overdue: tasks.filter((task) => task.isOverdue).length,
        done: tasks.filter((task) => task.done).length,
      },
    })),
    defineHandler("post", listPath, ({ body }) => addRecord(tasks, createTask(body))),
    defineHandler("patch", itemPath, ({ params, body }) =>
      Object.assign(findRecord(tasks, params.taskId), body),
    ),
    defineHandler("delete", itemPath, ({ params }) => removeRecord(tasks, params.taskId)),
  ];
}
