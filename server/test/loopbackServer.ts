import { once } from "node:events";
import { onTestFinished } from "vitest";

/** Serves an Express app on a free loopback port until the test ends. Returns its origin. */
export async function startLoopbackServer(app) {
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
