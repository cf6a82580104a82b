// Generated from the route table, so a new route is covered as soon as it is declared.
import { describe, expect } from "vitest";
import { z } from "zod";
import { apiRoutes } from "../src/features/index.ts";
import {
  createApiCaller,
  createTestClient,
  createTestEducator,
  signInClient,
} from "./factories.ts";
import { test } from "./fixtures.ts";
import { createSampleRequest, getRouteName, sendSampleRequest } from "./sampleRequests.ts";

/** What a client may do, written independently of the routes' own declarations. Sample plans are unreleased. */
const CLIENT_PERMISSIONS = [
  /^\w+ C\/(accounts|transactions|imports|connections|connect-sessions|meetings|rules|categorizations)\b/,
  /^get C(\/(home|overview|limits|debts|goals|assets|tasks|plans|charges|slots|review-groups|frequent-categories|transaction-export))?$/,
  /^patch C\/tasks\//,
  /^\w+ \/(me|sessions|device-tokens|notifications)\b/,
  /^get \/(categories|charges\/.+)$/,
  /^post \/meetings\/.+\/cancellation$/,
];
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

function getOutcome({ status }) {
  if ([401, 403, 404].includes(status)) return "refused";
  // 409 and 429 come from a record's state, after access was granted.
  return status < 300 || [409, 429].includes(status) ? "granted" : `status ${status}`;
}

function getExpectedOutcomes(route) {
  const name = getRouteName(route);
  const isOpenToClients = CLIENT_PERMISSIONS.some((pattern) => pattern.test(name));
  const refersToRecord = route.path.includes("{") || /^post \/(charges|meetings)$/.test(name);
  const permissions = {
    anonymous: false,
    otherEducator: !refersToRecord,
    otherClient: isOpenToClients && !refersToRecord,
    // A sample notification is the educator's.
    ownClient: isOpenToClients && !name.includes("{notificationId}"),
    ownEducator: !/^(post|patch) C\/meetings/.test(name),
  };
  return Object.fromEntries(
    Object.entries(permissions).map(([caller, isGranted]) => [
      caller,
      isGranted ? "granted" : "refused",
    ]),
  );
}

function hasIdInBody(route) {
  return (
    route.body &&
    JSON.stringify(z.toJSONSchema(route.body, { io: "input", unrepresentable: "any" })).includes(
      '"uuid"',
    )
  );
}

const privateRoutes = apiRoutes
  .filter((route) => route.role !== "public")
  .map((route) => [getRouteName(route), route]);

describe("admits only the permitted callers", () => {
  test.for(privateRoutes)("%s", async ([, route], { app, educator, client }) => {
    const callers = {
      anonymous: createApiCaller(app),
      otherEducator: await createTestEducator(app),
      otherClient: await signInClient(await createTestClient(educator)),
      ownClient: await signInClient(client),
      ownEducator: educator,
    };

    const outcomes = {};
    let request;
    for (const [callerName, caller] of Object.entries(callers)) {
      request ??= await createSampleRequest(route, client);
      outcomes[callerName] = getOutcome(await sendSampleRequest(caller, request));
      if (outcomes[callerName] === "granted" && route.method !== "get") request = undefined;
    }

    expect(outcomes).toEqual(getExpectedOutcomes(route));
  });
});

// A plan's action ids identify parts of the plan in the path, and no other record.
describe("answers 404 for each foreign id in the body", () => {
  test.for(
    privateRoutes.filter(([name, route]) => hasIdInBody(route) && !name.includes("{planId}")),
  )("%s", async ([, route], { app, educator, client }) => {
    const foreignRequest = await createSampleRequest(
      route,
      await createTestClient(await createTestEducator(app)),
    );
    const request = await createSampleRequest(route, client);
    const foreignFields = Object.entries(foreignRequest.body).filter(([, value]) =>
      UUID_PATTERN.test(JSON.stringify(value)),
    );

    const statuses = new Set();
    for (const [name, value] of foreignFields) {
      statuses.add(
        (
          await sendSampleRequest(educator, {
            ...request,
            body: { ...request.body, [name]: value },
          })
        ).status,
      );
    }

    expect([...statuses]).toEqual([404]);
  });
});
