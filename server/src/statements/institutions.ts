/** Display name, COMPE bank code and the pattern of the name in a normalized title. */
const INSTITUTIONS: [string, number, RegExp][] = [
  ["Banco do Brasil", 1, /banco do brasil|ourocard|sisbb/],
  ["Banco do Nordeste", 4, /banco do nordeste/],
  ["Banestes", 21, /banestes/],
  ["Santander", 33, /santander/],
  ["Banrisul", 41, /banrisul/],
  ["BRB", 70, /\bbrb\b/],
  ["Inter", 77, /(banco|cartao) inter(medium)?\b|^inter$/],
  ["Caixa", 104, /caixa economica|^caixa$|(cartoes|sac|alo) caixa/],
  ["Unicred", 136, /unicred/],
  ["Stone", 197, /^stone\b/],
  ["BTG Pactual", 208, /\bbtg\b/],
  ["Original", 212, /banco original/],
  ["Nubank", 260, /nubank|\bnu (pagamentos|financeira)|^nu\b/],
  ["Will Bank", 280, /\bwill ?(bank|financeira)/],
  ["PagBank", 290, /pagbank|pagseguro/],
  ["Mercado Pago", 323, /mercado ?pago/],
  ["C6 Bank", 336, /\bc6\b/],
  ["Itaú", 341, /\bitau(card)?\b/],
  ["XP", 348, /(banco|cartao|conta) xp|^xp\b/],
  ["PicPay", 380, /picpay/],
  ["Safra", 422, /banco safra|^safra\b/],
  ["Neon", 536, /neon pagamentos|banco neon|^neon\b/],
  ["Pan", 623, /banco pan\b/],
  ["Porto Bank", 724, /porto (seguro|bank)|portoseg/],
  ["Bradesco", 237, /bradesco/],
  ["Sicredi", 748, /sicredi/],
  ["Sicoob", 756, /sicoob|bancoob/],
];

export function findInstitutionByCode(bankCode: number | undefined): string | undefined {
  return INSTITUTIONS.find(([, code]) => code === bankCode)?.[0];
}

/** `text` must be in lower case, without diacritics. */
export function findNamedInstitution(text: string): string | undefined {
  return INSTITUTIONS.find(([, , pattern]) => pattern.test(text))?.[0];
}
