import express from "express";
import { describe, expect, test } from "vitest";
import { z } from "zod";
import { FakeLanguageModel } from "../../../dev/fakes/FakeLanguageModel.ts";
import { startLoopbackServer } from "../../../test/loopbackServer.ts";
import { createChatCompletionsModel } from "./chatCompletionsModel.ts";

const REQUEST = {
  instructions: "Double it.",
  input: { value: 21 },
  replySchema: z.object({ result: z.int() }),
};

function createCompletion(content, finishReason = "stop") {
  return { choices: [{ finish_reason: finishReason, message: { role: "assistant", content } }] };
}

async function connectToMock(handleRequest, environment = {}) {
  const origin = await startLoopbackServer(
    express().post("/v1/chat/completions", express.json(), handleRequest),
  );
  return createChatCompletionsModel({
    LANGUAGE_MODEL_URL: `${origin}/v1`,
    LANGUAGE_MODEL_NAME: "local",
    ...environment,
  });
}

function connectToReplyingMock(createReply) {
  return connectToMock(({ body }, response) =>
    response.json(
      createCompletion(JSON.stringify(createReply(JSON.parse(body.messages[1].content)))),
    ),
  );
}

describe.each([
  ["fake", async (createReply) => new FakeLanguageModel(createReply)],
  ["chat completions", connectToReplyingMock],
])("LanguageModel contract: %s", (_, createModel) => {
  test("returns the reply to the input", async () => {
    const model = await createModel(({ value }) => ({ result: value * 2 }));

    expect(await model.completeJson(REQUEST)).toEqual({ result: 42 });
  });

  test("rejects a reply that does not match the schema", async () => {
    const model = await createModel(() => ({ result: "many" }));

    await expect(model.completeJson(REQUEST)).rejects.toThrow("invalid_type");
  });
});

describe("chat completions", () => {
  test("is off without configuration", () => {
    expect(createChatCompletionsModel({})).toBeNull();
  });

  test("names the variable that a partial configuration lacks", () => {
    expect(() => createChatCompletionsModel({ LANGUAGE_MODEL_NAME: "local" })).toThrow(
      "LANGUAGE_MODEL_URL: is not set",
    );
  });

  test("asks for a named JSON schema", async () => {
    const bodies = [];
    const model = await connectToMock(
      ({ body }, response) => bodies.push(body) && response.json(createCompletion('{"result":42}')),
    );

    await model.completeJson(REQUEST);

    expect(bodies[0]).toMatchObject({
      model: "local",
      temperature: 0,
      response_format: {
        type: "json_schema",
        json_schema: { name: "reply", strict: true, schema: { required: ["result"] } },
      },
    });
  });

  test.each([
    [429, {}, "status 429"],
    [503, {}, "status 503"],
    [200, { choices: [] }, "choices"],
    [200, createCompletion('{"result":4', "length"), "finish_reason"],
    [200, createCompletion(""), "0 characters that are not JSON"],
  ])("rejects status %i with %j", async (status, body, expectedMessage) => {
    const model = await connectToMock((_request, response) => response.status(status).json(body));

    await expect(model.completeJson(REQUEST)).rejects.toThrow(expectedMessage);
  });

  test("times out", async () => {
    const model = await connectToMock(() => {}, { LANGUAGE_MODEL_TIMEOUT_MS: "20" });

    await expect(model.completeJson(REQUEST)).rejects.toMatchObject({ name: "TimeoutError" });
  });
});
