import { tasks } from "../../db/tables/tasks.ts";
import { deleteClientRow } from "../../http/clientRows.ts";
import { HttpError } from "../../http/errors.ts";
import { pageQuerySchema, slicePage } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { newTaskSchema, taskChangesSchema, taskListSchema, taskSchema } from "./schemas.ts";
import { countTasks, createTask, queryTasks, updateTask } from "./service.ts";

export const taskRoutes = [
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/tasks",
    role: "user",
    summary: "List open tasks by due date, then completed ones",
    query: pageQuerySchema,
    response: taskListSchema,
    async handle({ context, client, query }) {
      const items = await queryTasks(context, client).run(context.db);
      return { ...slicePage(items, query), counts: countTasks(items) };
    },
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/tasks",
    role: "educator",
    summary: "Add a task",
    body: newTaskSchema,
    response: taskSchema,
    status: 201,
    handle: ({ context, client, creationId, body }) =>
      createTask(context, client, creationId, body),
  }),
  defineRoute({
    method: "patch",
    path: "/clients/{clientId}/tasks/{taskId}",
    role: "user",
    summary: "Edit a task; a client may change only `done`",
    body: taskChangesSchema,
    response: taskSchema,
    async handle({ context, user, client, params, body }) {
      if (user.role === "client" && Object.keys(body).some((field) => field !== "done")) {
        throw new HttpError("forbidden", "role client may change only the field done");
      }
      return updateTask(context, client, params.taskId, body);
    },
  }),
  defineRoute({
    method: "delete",
    path: "/clients/{clientId}/tasks/{taskId}",
    role: "educator",
    summary: "Delete a task",
    handle: ({ context, client, params }) =>
      deleteClientRow(context.db, tasks, client.id, params.taskId),
  }),
];
