import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { concurrently } from "concurrently";

if (!existsSync("server/node_modules")) {
  console.error('The server has no packages yet. Run "npm ci --prefix server" first.');
  process.exit(1);
}

const serverEnvironment = existsSync("server/.env")
  ? parseEnv(readFileSync("server/.env", "utf8"))
  : {};
const apiPort = process.env.PORT || serverEnvironment.PORT || "3001";
const metroPort = process.env.METRO_PORT || "8081";

console.log(`
Prumo
  App preview  http://localhost:${metroPort}
  Website      http://localhost:${apiPort}
  Dev console  http://localhost:${apiPort}/dev
  Phone        Scan the QR code below with Expo Go for SDK 57 or a development build, on this network.
               For PDFs and consent pages there, set PUBLIC_URL: see docs/phones.md.
`);
console.table(JSON.parse(readFileSync("dev/logins.json", "utf8")));

// `raw` leaves the terminal to Expo, for its QR code and keyboard shortcuts.
const { result } = concurrently(
  [
    { command: "npm run --silent dev", cwd: "server" },
    {
      command: `node ../scripts/runExpo.mjs start --port ${metroPort}`,
      cwd: "dev",
      env: { API_PORT: apiPort },
    },
  ],
  { raw: true, killOthersOn: ["failure", "success"] },
);
result.catch(() => process.exit(1));
