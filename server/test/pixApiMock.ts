// A bank that follows Banco Central's Pix API 2.11, on loopback with mutual TLS.
import { randomBytes } from "node:crypto";
import { createServer } from "node:https";
import express from "express";
import selfsigned from "selfsigned";
import { z } from "zod";
import { FAKE_BILLING_ACCOUNT } from "../dev/fakes/FakeBilling.ts";
import { createPixBilling } from "../src/providers/billing/pixBilling.ts";
import { startLoopbackServer } from "./loopbackServer.ts";

export function generateCertificate(commonName) {
  const extensions = [{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }];
  return selfsigned.generate([{ name: "commonName", value: commonName }], {
    keySize: 2048,
    algorithm: "sha256",
    extensions,
  });
}

const [SERVER_IDENTITY, CLIENT_IDENTITY] = ["bank", "educator"].map(generateCertificate);

const amount = z.string().regex(/^\d{1,10}\.\d{2}$/);
const REQUEST_SCHEMAS = {
  cob: z.strictObject({
    calendario: z.strictObject({ expiracao: z.int() }),
    valor: z.strictObject({ original: amount }),
    chave: z.string().max(77),
    solicitacaoPagador: z.string().max(140).optional(),
  }),
  cobr: z.strictObject({
    idRec: z.string().length(29),
    infoAdicional: z.string().max(140).optional(),
    calendario: z.strictObject({ dataDeVencimento: z.iso.date() }),
    valor: z.strictObject({ original: amount }),
    ajusteDiaUtil: z.boolean(),
    recebedor: z.strictObject({
      agencia: z.string().max(4).optional(),
      conta: z.string().max(20),
      tipoConta: z.enum(["CORRENTE", "POUPANCA", "PAGAMENTO"]),
    }),
  }),
  rec: z.strictObject({
    vinculo: z.strictObject({
      contrato: z.string().max(35),
      objeto: z.string().max(35).optional(),
      devedor: z.strictObject({ cpf: z.string().regex(/^\d{11}$/), nome: z.string().max(140) }),
    }),
    calendario: z.strictObject({
      dataInicial: z.iso.date(),
      periodicidade: z.enum(["SEMANAL", "MENSAL", "TRIMESTRAL", "SEMESTRAL", "ANUAL"]),
    }),
    valor: z.strictObject({ valorRec: amount }),
    politicaRetentativa: z.enum(["NAO_PERMITE", "PERMITE_3R_7D"]),
    loc: z.int(),
  }),
};

function createResourceRouter(resources) {
  const router = express.Router();
  const saveResource = (response, path, resource) =>
    response.status(201).json(resources.set(path, resource).get(path));

  router.put(
    ["/webhook/:chave", "/webhookrec", "/webhookcobr"],
    (request, response) => resources.set(request.path, request.body) && response.end(),
  );
  router.put("/:kind/:txid", ({ path, params: { kind, txid }, body }, response) => {
    const isValid =
      /^[a-zA-Z0-9]{26,35}$/.test(txid) &&
      REQUEST_SCHEMAS[kind].safeParse(body).success &&
      !resources.has(path);
    if (!isValid || (kind === "cobr" && resources.get(`/rec/${body.idRec}`)?.status !== "APROVADA"))
      return response.sendStatus(400);
    saveResource(response, path, {
      ...body,
      txid,
      ...(kind === "cob"
        ? { status: "ATIVA", location: `pix.example.com/qr/${txid}` }
        : { status: "CRIADA" }),
    });
  });
  router.post("/locrec", (_request, response) => {
    const id = resources.size + 1;
    saveResource(response, `/locrec/${id}`, { id, location: `pix.example.com/qr/rec/${id}` });
  });
  router.post("/rec", ({ body }, response) => {
    const loc = resources.get(`/locrec/${body.loc}`);
    if (!REQUEST_SCHEMAS.rec.safeParse(body).success || !loc || loc.idRec)
      return response.sendStatus(400);
    loc.idRec = `RN1${randomBytes(13).toString("hex")}`;
    saveResource(response, `/rec/${loc.idRec}`, {
      ...body,
      loc,
      idRec: loc.idRec,
      status: "CRIADA",
    });
  });
  router.patch("/:kind/:id", ({ path, params, body }, response) => {
    const resource = resources.get(path);
    const cancelledStatus = params.kind === "cob" ? "REMOVIDA_PELO_USUARIO_RECEBEDOR" : "CANCELADA";
    if (resource.status === "CONCLUIDA" || body.status !== cancelledStatus)
      return response.sendStatus(400);
    response.json(Object.assign(resource, body));
  });
  return router.get("/*path", ({ path }, response) =>
    resources.has(path) ? response.json(resources.get(path)) : response.sendStatus(404),
  );
}

/** Returns the real provider pointed at the mock. `bank.intercept` is middleware that a test can replace. */
export async function startPixApiMock(bankFields = {}) {
  const bank = {
    resources: new Map(),
    tokenRequests: [],
    validToken: null,
    intercept: (_request, _response, next) => next(),
  };
  const app = express().use(express.json(), express.urlencoded());
  app.post("/oauth/token", (request, response) => {
    bank.tokenRequests.push(request.body);
    const credentials = request.get("Authorization")
      ? atob(request.get("Authorization").slice(6))
      : `${request.body.client_id}:${request.body.client_secret}`;
    if (credentials !== "client:secret" || request.body.grant_type !== "client_credentials")
      return response.sendStatus(401);
    response.json({
      access_token: (bank.validToken = randomBytes(8).toString("hex")),
      expires_in: 3600,
    });
  });
  app.use((request, response, next) =>
    request.get("Authorization") === `Bearer ${bank.validToken}`
      ? bank.intercept(request, response, next)
      : response.sendStatus(401),
  );
  app.use("/v2", createResourceRouter(bank.resources));

  const server = createServer(
    {
      cert: SERVER_IDENTITY.cert,
      key: SERVER_IDENTITY.private,
      ca: CLIENT_IDENTITY.cert,
      requestCert: true,
    },
    app,
  );
  const origin = (await startLoopbackServer(server)).replace("http:", "https:");
  const profile = {
    id: "test",
    name: "Bank",
    apiUrl: `${origin}/v2`,
    tokenUrl: `${origin}/oauth/token`,
    certificateAuthority: SERVER_IDENTITY.cert,
    ...bankFields,
  };

  function acceptCharge(providerRef, devolucoes = []) {
    const resource = [...bank.resources].find(([path]) => path.endsWith(providerRef))[1];
    if (!resource.txid) return void (resource.status = "APROVADA");
    const payment = {
      endToEndId: randomBytes(16).toString("hex"),
      txid: providerRef,
      valor: resource.valor.original,
      horario: "2026-10-28T12:00:00-03:00",
      devolucoes,
    };
    Object.assign(resource, { status: "CONCLUIDA", pix: [payment] });
  }

  return {
    bank,
    acceptCharge,
    billing: createPixBilling({ PIX_BANKS: JSON.stringify([profile]) }),
    account: {
      ...FAKE_BILLING_ACCOUNT,
      certificate: btoa(CLIENT_IDENTITY.cert),
      privateKey: btoa(CLIENT_IDENTITY.private),
    },
  };
}
