// Every pattern here is tested against the output of `normalizeText`.
import { normalizeText } from "../utils/text.ts";
import type { Sign } from "./values/amounts.ts";
import { MONTH_SOURCE } from "./values/dates.ts";

function combinePatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join("|"));
}

const CARRIED_OVER = combinePatterns(
  /^(sobr(a|ou)|saldo|valor pendente)( \S+)? d[ao] (mes|fatura) (passad[ao]|anterior)/,
  new RegExp(`^(sobr(a|ou)|saldo)( que \\w+| vindo| trazido)? de (${MONTH_SOURCE})\\b`),
);
export const OPENING_BALANCE = combinePatterns(
  CARRIED_OVER,
  /\b(saldo|sdo)( \S+){0,2} (anterior|inicial|ant|de abertura)\b|s a l d o a n t/,
  /\b(opening|initial|previous|beginning|starting)( available)? balance|balance brought forward/,
);
export const CLOSING_BALANCE =
  /\bsaldo ([an]o )?(final|fim)\b|^s a l d o|\b(closing|final|ending)[ _]balance/;
/** Balances of something other than the account's own funds. */
export const SECONDARY_BALANCE = /bloq|limite|aplic|invest|provision|a liberar|previsto|devedor/;
export const BALANCE_LINE = combinePatterns(
  CARRIED_OVER,
  /^(saldos?|sdo|s a l d o( \w\b)*|balance)([^a-z]|r\$)*$/,
  /^(saldos?|sdo)[ .]+((d[aeo]|n[ao]|em|por|com|ao?|\+) )?(anterior|ant|inicial|abertura|final|fim|atual(izado)?|dia(rio)?|mes|periodo|data|total|disp(onivel)?|bloq\w*|parcial|conta|cta|c\/?c|fatura|limite|liquido|contabil|aplic\w*|invest\w*|poupanca|previsto|devedor|credor|transport\w+|liberar|\d\d\/\d\d)\b/,
  /^(opening|initial|previous|beginning|starting|closing|final|ending|daily|available|current|new)( available)? balance/,
  /^balance (brought|carried|on|as of)\b/,
);
export const PREVIOUS_BILL =
  /(fatura|saldo|pendente) (do mes )?anterior|previous (balance|statement)/;
export const TOTAL_LINE = combinePatterns(
  /^(\(.\) )?((sub-?)?tota(l|is|ls)|soma|sobrou|sobra|faltou|resultado|valor total|grand total)([^a-z]|r\$)*$/,
  new RegExp(
    String.raw`^(\(.\) )?((valor )?(sub-?)?tota(l|is)|soma) ((d[aeo]s?|dest[ae]|n[ao]|em|para|a|of|for) )?` +
      String.raw`(geral|pagar|pago|recebido|dia(rio)?|mes|mensal|semanal?|ano|anual|parcial|acumulado|periodo|fatura|cartao|final|liquido|(inter)?naciona\w+|proximas?|due|amount|r(?=\$)|${MONTH_SOURCE}` +
      String.raw`|(entrada|saida|credito|debito|compra|despesa|receita|gasto|pagamento|lancamento|encargo|credit|debit|expense|income|purchase|payment|deposit|withdrawal)s?|transacoes|movimentacoes)\b`,
  ),
  /^(valor d[ae] )?fatura (anterior|atual)\b|^(lancamentos|compras) (no cartao \(|atuais)/,
  /^(previsao (d[aeo] )?)?proxim[ao] (fechamento|vencimento|corte)/,
  /^(creditos|debitos|entradas|saidas) [dn]o (dia|mes|periodo)([^a-z]|r\$)*$/,
  /^(abertura|fechamento|resultado) d[oa] (periodo|mes|extrato|proxima fatura)\b|^melhor (dia|data) /,
  /^(pagamento minimo|minimum payment|valor (da fatura|do documento|a pagar))\b/,
  /^limite (total|disponivel|utilizado|de credito|contratado|(d[eo] )?cheque especial[^a-z]*$)|^(data de )?vencimento[^a-z]*$/,
);
export const INVOICE_TOTAL = combinePatterns(
  /(total|valor|saldo) (d[ae] |des[st]a |da sua )?fatura(?! anterior)|valor total(?! d[aeo]s? |disp)/,
  /(total|saldo|valor) a pagar|pagamento total/,
  /lancamentos atuais|total (amount )?due|new balance|fechou em(?= r\$)|^total( geral)?(?=:? (r\$|[-\d]))/,
);

/** Heads dated amounts that are no transactions yet, or none at all. */
export const EXCLUDED_HEADING = combinePatterns(
  /^(seus )?ultimos pagamentos|^historico de pagamentos/,
  /^(indices|indicadores) (economicos|financeiros|de mercado)/,
  /\b(lancamentos?|saidas|entradas|transacoes|movimentacoes|movimentos|debitos|pagamentos|parcelas|parcelamentos|compras|faturas|obrigacoes|despesas|cobrancas|saldos)( \S+)? (futur|agendad|programad|previst|pendente|a vencer|a compensar|a faturar)/,
  /\bproxim[ao]s? (faturas?|lancamentos|parcelas|debitos|pagamentos|vencimentos)\b/,
  /^(agendamentos|agendados|(scheduled|upcoming|future|pending)( \w+)?)\W*$/,
);
export const SUMMARY_HEADING =
  /^(resumo|limites|limite(?! da\b)|encargos (cobrados|financeiros|para|do)|taxas de|simulacao|opcoes de|parcelamento d|informacoes|saldos (por|diarios|invest)|posicao|composicao|historico d[ae]s? faturas|(ultimas faturas|faturas anteriores)|recibo do|ficha de|summary)\b/;
const TABLE_CAPTION = combinePatterns(
  /^(continua(cao)?\b|fim d[oa] (extrato|fatura)|quantidade de|valores em (reais|r\$))/,
  /^(gastos|compras|despesas|lancamentos|transacoes) d[eo] \D+\d{4}\)?$/,
);
export const TRANSACTIONS_HEADING =
  /^(ultim[ao]s |seus |suas )?(gastos|lancamentos|transacoes|movimentac|movimentos|extrato|historico|detalh|demonstrativo|despesas|compras|transactions|posted|activity)|\bfinal \d{4}\b/;
/** A table of debts, goals, investments or points, whose dates and numbers are no transactions. */
export const PLANNING_HEADER = combinePatterns(
  /saldo devedor|(valor|parcelas) restantes?|\bcontrato\b|data (prevista|alvo|limite)|\bprazo\b/,
  /data d[ae] aplicacao|valor (aplicado|investido|principal|(d[eo] )?ir)\b|\bcotas\b|rentabilidade|indexador/,
  /^(?!.*(valor|r\$)).*\b(pontos|milhas)\b/,
);
export const FOREIGN_CURRENCY_TITLE =
  /\b(moeda( da conta)?|currency|(valores|extrato|conta( \w+)?) em|amounts in)\W+(us\$|(usd|eur|gbp|dolar(es)?|euros?)\b)/;
export const UNSETTLED_STATUS =
  /^(agendad|programad|futur|previst|cancelad|recusad|negad|rejeitad|falh|expirad|nao$|no$|nao (autoriz|conclu|efetiv|realiz|aprov|pag|receb)|a (pagar|receber|vencer)|scheduled|cancel|declined|failed|reverted)/;
/** The undated line under a foreign purchase. */
export const EXCHANGE_DETAIL =
  /^(usd|us\$|eur|gbp|brl|conversao|cotacao|cambio do dia|dolar de conversao|valor (original|em dolar|.{0,12}moeda de origem))(?![a-z])/;
export const EXCHANGE_RATE = /^(dolar de conversao|cotacao d[oa] (dolar|euro|moeda))/;
/** A charge that invoices print under its purchase, without a date. */
export const UNDATED_CHARGE = /^(repasse de )?iof\b|exterior\W+iof$/;
/** A fee that some invoices print without a date; it can only take that of the row before it. */
export const UNDATED_FEE = /^anuidade .*\d\d\/ ?\d\d$/;
export const SCHEDULED_DESCRIPTION = /[([]agendad[ao][)\]]| - agendad[ao]$/;

export const BILL_PAYMENT = combinePatterns(
  /^(inclusao de pagamento|pagamento\W*$|payment\W*$|obrigado pelo pagamento|credito de pagamento)/,
  /^(pagamentos?|pagto|pgto|pag)\b[ .-]*((d[aeo]|por|via|em|com) )?(fatura|fat|recebido|efetuado|realizado|antecipado|on ?line|deb(ito)?|conta$|cash|boleto( bancario)?$|pix$|saldo|validos|banco|\d)/,
  /^(deb|debito)\b.*\bfatura\b/,
  /^(payment\W+(received|thank)|(online|automatic) payment)/,
);
export const CARD_CREDIT =
  /\b(estorno|estornad[ao]|reembolso|devolucao|cashback|refund|reversal)\b|^(credito (de|por|ref|concedido|em confianca|promocional)|ajuste (a|de) credito|desconto (de |por )?(antecip|anuidade)|cancelamento de)/;
/** Operations of a bank account, which a card statement does not list. */
export const ACCOUNT_OPERATION =
  /\b(pix|ted|doc|transf\w*|salario|salary|payroll|proventos|rendimentos?|resgate|aplicacao|deposito?|no debito)\b/;
export const INVOICE_TITLE = combinePatterns(
  /pagamento minimo|minimum payment|credit card statement|melhor (dia|data) (de|para) compra/,
  /\b(total|resumo|valor|situacao|demonstrativo|vencimento|fechamento|detalh\w+|lancamentos) (d[ae] |desta )?fatura|\b(sua|esta) fatura/,
  /^fatura\b|\bfatura (d[eo] cartao|mensal|atual|anterior|fechada|aberta)|(extrato|demonstrativo) d[eo] cartao|^cartao de credito/,
);

const MONEY_OUT = "debitos?|saidas?|saiu|despesas?|gastos?|debits?|expenses?|withdrawals?";
const MONEY_IN =
  "creditos?|entradas?|entrou|receitas?|ganhos?|rendas?|recebimentos?|credits?|income|deposits?";
const QUALIFIER =
  "(?: (?:fix[ao]s?|variave(?:l|is)|extras?|mensa(?:l|is)|eventua(?:l|is)|essencia(?:l|is)))?";
const MONEY_OUT_CELL = new RegExp(
  `^(${MONEY_OUT}|desp|exp|d|db|dr|deb|s|out|pago|enviad[ao]|-)${QUALIFIER}\\.?$`,
);
const MONEY_IN_CELL = new RegExp(
  `^(${MONEY_IN}|rec|inc|c|cr|cred|e|r|in|recebid[ao]|\\+)${QUALIFIER}\\.?$`,
);
const DIRECTION_HEADING = new RegExp(
  "^(?:total de |(?:o|dinheiro) que |minhas |meus |[a-z]+ e (?:demais |outr[ao]s )?)?" +
    "(?:(debitos|saidas|despesas|gastos|saiu|debits|expenses|withdrawals)" +
    "|creditos|estornos|entradas|receitas|ganhos|rendas?|recebimentos|entrou|credits|income|deposits)" +
    `${QUALIFIER}(?: d[aeo] [a-z]+)?(?:[^a-z]|r\\$)*$`,
);
const BOTH_DIRECTIONS = new RegExp(`^(${MONEY_OUT}|${MONEY_IN}|compras) e `);
const LEADING_ICON = /^[^ -~]+ ?(?=[a-z])/;
/** As in "(+) Saldo", "A - Saldo" and "2. Saídas". */
const LIST_MARKER = /^(\(.\)|[a-h] -|\d{1,2}[.)]|[<>•*]) ?(?=[a-z]{3})/;

/** Normalizes a description or a heading for the patterns of this file. */
export function normalizeLabel(text: string): string {
  return normalizeText(text).replaceAll("_", " ").replace(LIST_MARKER, "");
}

/** Reads a cell of a direction column, such as "D" or "Entrada". */
export function parseDirection(text: string): Sign {
  if (text === "") return 0;
  const normalizedText = normalizeText(text).replace(LEADING_ICON, "");
  if (MONEY_OUT_CELL.test(normalizedText)) return -1;
  return MONEY_IN_CELL.test(normalizedText) ? 1 : 0;
}

/** Reads a heading that gives the rows below it a direction, such as "total de saidas". */
export function parseHeadingDirection(normalizedText: string): Sign {
  const match = DIRECTION_HEADING.exec(normalizedText);
  if (!match || BOTH_DIRECTIONS.test(normalizedText)) return 0;
  return match[1] ? -1 : 1;
}

export function isSummaryLabel(normalizedText: string): boolean {
  return BALANCE_LINE.test(normalizedText) || TOTAL_LINE.test(normalizedText);
}

export function isCardCredit(normalizedText: string): boolean {
  return BILL_PAYMENT.test(normalizedText) || CARD_CREDIT.test(normalizedText);
}

export function hasWord(text: string): boolean {
  return /\p{L}{2}/u.test(text);
}

/** Tells a section heading from the wrapped remainder of a description. */
export function isHeading(text: string): boolean {
  const label = normalizeLabel(text);
  return (
    EXCLUDED_HEADING.test(label) ||
    SUMMARY_HEADING.test(label) ||
    TABLE_CAPTION.test(label) ||
    isSummaryLabel(label) ||
    parseHeadingDirection(label) !== 0
  );
}
