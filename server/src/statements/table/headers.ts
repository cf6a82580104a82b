import { normalizeText } from "../../utils/text.ts";
import { memoizeByText } from "../memoize.ts";

export type ColumnRole =
  | "date"
  | "description"
  | "amount"
  | "debit"
  | "credit"
  | "balance"
  | "direction"
  | "installment"
  | "category"
  | "mcc"
  | "status"
  /** An operation name, a direction or an installment; the cells decide which. */
  | "type"
  /** A number that is not the amount in reais: foreign value, rate, fee or budget. */
  | "otherAmount"
  | "ignored"
  | "unknown";

const MAX_HEADER_LENGTH = 45;
/** More words are a line of a sentence. */
const MAX_HEADER_WORD_COUNT = 5;
/** A field such as "Débito automático: Desativado". */
const LABELLED_VALUE = /\p{L}: \S/u;

/** The first match wins. */
const ROLE_PATTERNS: [ColumnRole, RegExp][] = [
  [
    "direction",
    /^(d ?c|c ?d|e s|deb\w* (ou )?cred\w*|cred\w* (ou )?deb\w*|entradas? (ou )?saidas?|receita (ou )?despesa|natureza|sinal|sentido|direction|dr cr|cr dr|in out)( r\$)?$/,
  ],
  [
    "date",
    /^(datas?|dt|dia|day|quando|when|vencimento|pago em|datahora|datetime|timestamp|posted)\b|\bdate\b/,
  ],
  ["otherAmount", /^saldo (sacavel|bloq|a liberar|(com )?limite)/],
  ["balance", /\b(saldos?|balance|acumulado)\b/],
  [
    "otherAmount",
    /us\$|u\$|\b(usd|eur|dolar(es)?|cotacao|cambio|estrangeira|foreign|rate|taxas?|tarifas?|fees?|iof|previsto|orcado|planejado|budget(ed)?|unitario)\b|(valor|moeda) (de |na moeda )?orig|original amount/,
  ],
  ["mcc", /\bmcc\b/],
  [
    "category",
    /^(categoria|category|classificacao|grupo|ramo|segmento|centro de custo|tipo de (gasto|despesa))/,
  ],
  ["status", /^(status|situacao|state)\b/],
  [
    "ignored",
    /^(forma|meio|metodo|modo) |^payment method|^nome (no|do) (cartao|portador|titular)|^(n|no|nr|num|numero|cod|codigo|id|final)\b|\bid$|^como |^tipo d[eo] cartao|^(origem|destino) (doc|inst|banco|ag|conta)/,
  ],
  ["type", /^tipo\b|\btype$|^(operacao|modalidade)$/],
  [
    "debit",
    /^(valor (d[aeo] )?|vlr? |net )?(debitos?|saidas?|saiu|despesas?|gastos?|gastei|paguei|debits?|withdrawals?|expenses?|outflow|(money|paid) out|out)\b/,
  ],
  [
    "credit",
    /^(valor (d[aeo] )?|vlr? |net )?(creditos?|entradas?|entrou|receitas?|ganhos?|ganhei|recebi(do)?|credits?|deposits?|income|inflow|(money|paid) in|in)\b/,
  ],
  [
    "amount",
    /\b(valor(es)?|vlr?|amount|value|quantia|quanto|montante|importe|preco|price|custo|cost)\b|^(r\$|brl|total|reais|liquido|realizado|actual)( r\$)?$|^movimentos? r\$$/,
  ],
  ["installment", /^(parc|installment|prestacao|plano$|(total|qtde?) (de )?parcelas)/],
  [
    "description",
    /^(desc|hist|lancamento|estabelecimento|detalh|detail|title|titulo|memo|movimenta|movimento|transac|favorecido|beneficiario|contraparte|counterparty|payee|merchant|narrative|complemento|origem|de para$|para$|destin|remetente|pagador|recebedor|fornecedor|credor|nome|name|item|loja|o que|onde|local$|evento|especifica|discrimina|identificacao|motivo|referente)|^(source|target) name$/,
  ],
  [
    "ignored",
    /^(doc|dcto|hora|time|identificador|ref|ag|conta|account|cartao|card|portador|titular|cpf|cnpj|lote|obs|not[ae]s?\b|moeda|currency|pais|cidade|banco|instituicao|pagamento|pago|autentica|nsu|canal|quem)/,
  ],
];

function matchHeaderRole(text: string): ColumnRole {
  if (text.length > MAX_HEADER_LENGTH || LABELLED_VALUE.test(text)) return "unknown";
  if ((text.match(/\p{L}{2,}/gu)?.length ?? 0) > MAX_HEADER_WORD_COUNT) return "unknown";
  if (text === "+/-") return "direction";
  const header = normalizeText(text.replace(/(\p{Ll}{2})(\p{Lu})/gu, "$1 $2"))
    .replace(/[^a-z\d$]+/g, " ")
    .replace("after fees", "")
    .trim()
    .replace(/^(\w ){3,}\w$/, (spacedWord) => spacedWord.replaceAll(" ", ""));
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(header))?.[0] ?? "unknown";
}

export const getHeaderRole = memoizeByText(matchHeaderRole);

export function isAmountRole(role: ColumnRole): role is "amount" | "debit" | "credit" {
  return role === "amount" || role === "debit" || role === "credit";
}

/** A header names an amount column beside a date or description column, and holds no value. */
export function isHeaderRow(cells: string[]): boolean {
  if (cells.some((cell) => /\d[/.,-]\d|^-?\d+$/.test(cell))) return false;
  const roles = cells.map(getHeaderRole);
  if (roles.some(isAmountRole)) return roles.includes("date") || roles.includes("description");
  return roles.includes("date") && roles.includes("description") && cells.length > 2;
}
