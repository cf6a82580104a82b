import { createApiClient } from "./client";

function createTestClient(fetch, options = {}) {
  return createApiClient({
    apiUrl: "https://prumo.test",
    fetch,
    getToken: () => "token",
    getLanguage: () => "pt-BR",
    onUnauthorized: () => {},
    ...options,
  });
}

function waitForAbort(_request, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
}

test("sends the token and the language", async () => {
  const fetch = jest.fn(async () => Response.json({}));

  await createTestClient(fetch).GET("/me");

  expect(Object.fromEntries(fetch.mock.calls[0][0].headers)).toEqual({
    authorization: "Bearer token",
    "accept-language": "pt-BR",
  });
});

test.each([
  ["/clients", 15_000],
  ["/clients/1/imports", 60_000],
])("times out POST %s after %i ms", async (path, timeoutMs) => {
  const result = createTestClient(waitForAbort)
    .POST(path)
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(timeoutMs);

  expect(await result).toMatchObject({
    code: "timeout",
    message: `no response within ${timeoutMs} ms`,
  });
});

test("times out a response whose body never ends", async () => {
  const api = createTestClient(async () => ({
    ok: true,
    status: 200,
    headers: new Headers(),
    text: () => new Promise(() => {}),
  }));
  const result = api.GET("/me").catch((error) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ code: "timeout" });
});

test("reports a proxy's error page as unreachable", async () => {
  const api = createTestClient(async () => new Response("<html>", { status: 502 }));

  await expect(api.GET("/me")).rejects.toMatchObject({ code: "unreachable" });
});

test("ignores a 401 for a token that is no longer the current one", async () => {
  const onUnauthorized = jest.fn();
  const getToken = jest.fn(() => "new-token").mockReturnValueOnce("old-token");
  const api = createTestClient(
    async () => Response.json({ code: "unauthenticated" }, { status: 401 }),
    { getToken, onUnauthorized },
  );

  await expect(api.GET("/me")).rejects.toMatchObject({ code: "unauthenticated" });

  expect(onUnauthorized).not.toHaveBeenCalled();
});
