import { once } from "node:events";
import type { IncomingMessage } from "node:http";
import { Agent, request as createRequest } from "node:https";
import { text as readText } from "node:stream/consumers";
import { createSecureContext } from "node:tls";
import { z } from "zod";
import { BillingError, type BillingAccount } from "./Billing.ts";
import type { PixBank } from "./pixBanks.ts";

const CHARGE_SCOPES = ["cob", "pix", "webhook"];
const SUBSCRIPTION_SCOPES = ["rec", "cobr", "payloadlocationrec", "webhookrec", "webhookcobr"];
const TOKEN_EXPIRY_MARGIN_MS = 30_000;

const tokenSchema = z.object({
  access_token: z.string(),
  expires_in: z.coerce.number().default(300),
});

interface Reply {
  status: number;
  text: string;
}

function createAgent(bank: PixBank, account: BillingAccount): Agent {
  const certificate = Buffer.from(account.certificate, "base64");
  const key = account.privateKey ? Buffer.from(account.privateKey, "base64") : certificate;
  const identity = certificate.includes("-----BEGIN")
    ? { cert: certificate, key }
    : { pfx: certificate };
  try {
    return new Agent({
      secureContext: createSecureContext({
        ...identity,
        passphrase: account.passphrase,
        ca: bank.certificateAuthority,
      }),
    });
  } catch {
    throw new BillingError(
      "invalid_certificate",
      "certificate, privateKey or passphrase is invalid",
    );
  }
}

/** The error never quotes the body, whose `detail` can name the payer. */
function parseReply<Data>(
  { status, text }: Reply,
  schema: z.ZodType<Data>,
  refusalCode: "refused" | "invalid_credentials",
): Data {
  if (status >= 300) {
    const isRefusal = status >= 400 && status < 500 && status !== 429;
    throw new BillingError(
      isRefusal ? refusalCode : "unavailable",
      `bank returned status ${status}`,
    );
  }
  try {
    return schema.parse(text ? JSON.parse(text) : undefined);
  } catch {
    throw new BillingError("unavailable", `bank returned a malformed body with status ${status}`);
  }
}

/** One account's requests to its bank: OAuth client credentials over mutual TLS, with a cached token. */
export class PixConnection {
  readonly account: BillingAccount;
  private readonly bank: PixBank;
  private readonly agent: Agent;
  private token: Promise<string> | null = null;
  private tokenExpiryTime = 0;

  constructor(bank: PixBank, account: BillingAccount) {
    this.account = account;
    this.bank = bank;
    this.agent = createAgent(bank, account);
  }

  async sendRequest<Data>(
    method: string,
    path: string,
    body: object | undefined,
    schema: z.ZodType<Data>,
  ): Promise<Data> {
    return parseReply(await this.sendAuthorized(method, path, body), schema, "refused");
  }

  /** Returns null for status 404. */
  async findResource<Data>(path: string, schema: z.ZodType<Data>): Promise<Data | null> {
    const reply = await this.sendAuthorized("GET", path, undefined);
    return reply.status === 404 ? null : parseReply(reply, schema, "refused");
  }

  private async sendAuthorized(
    method: string,
    path: string,
    body: object | undefined,
    isRetry = false,
  ): Promise<Reply> {
    const { bank, account } = this;
    const url = new URL(bank.apiUrl + path);
    if (bank.applicationKeyParameter)
      url.searchParams.set(bank.applicationKeyParameter, account.applicationKey);
    const headers: Record<string, string> = { Authorization: `Bearer ${await this.getToken()}` };
    if (body) headers["Content-Type"] = "application/json";
    if (bank.accountHeader && account.bankAccount)
      headers[bank.accountHeader] = account.bankAccount.number;

    const reply = await this.sendHttps(method, url, headers, body && JSON.stringify(body));
    if (reply.status !== 401 || isRetry) return reply;
    this.token = null;
    return this.sendAuthorized(method, path, body, true);
  }

  /** Concurrent calls share one token request, because banks limit them to a few a minute. */
  private getToken(): Promise<string> {
    if (!this.token || Date.now() >= this.tokenExpiryTime) {
      this.tokenExpiryTime = Infinity;
      this.token = this.requestToken();
      this.token.catch(() => (this.token = null));
    }
    return this.token;
  }

  private async requestToken(): Promise<string> {
    const { tokenStyle, tokenUrl } = this.bank;
    const { clientId, clientSecret, bankAccount } = this.account;
    const scopes = [...CHARGE_SCOPES, ...(bankAccount ? SUBSCRIPTION_SCOPES : [])].flatMap(
      (name) => [`${name}.read`, `${name}.write`],
    );
    const fields = {
      grant_type: "client_credentials",
      scope: scopes.join(" "),
      ...(tokenStyle === "body_form" && { client_id: clientId, client_secret: clientSecret }),
    };
    const isJson = tokenStyle === "basic_json";
    const headers = {
      "Content-Type": isJson ? "application/json" : "application/x-www-form-urlencoded",
      ...(tokenStyle !== "body_form" && {
        Authorization: `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString("base64")}`,
      }),
    };
    const reply = await this.sendHttps(
      "POST",
      new URL(tokenUrl),
      headers,
      isJson ? JSON.stringify(fields) : String(new URLSearchParams(fields)),
    );
    const token = parseReply(reply, tokenSchema, "invalid_credentials");
    this.tokenExpiryTime = Date.now() + token.expires_in * 1000 - TOKEN_EXPIRY_MARGIN_MS;
    return token.access_token;
  }

  private async sendHttps(
    method: string,
    url: URL,
    headers: Record<string, string>,
    body: string | undefined,
  ): Promise<Reply> {
    try {
      const request = createRequest(url, {
        method,
        headers,
        agent: this.agent,
        signal: AbortSignal.timeout(this.bank.timeoutMs),
      });
      // A failure after the headers also rejects `readText`.
      request.on("error", () => {});
      const [response] = (await once(request.end(body), "response")) as [IncomingMessage];
      return { status: response.statusCode ?? 0, text: await readText(response) };
    } catch (error) {
      throw new BillingError(
        "unavailable",
        `request to bank ${this.bank.id} failed with code ${(error as NodeJS.ErrnoException).code}`,
      );
    }
  }
}
