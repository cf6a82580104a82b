import { clientLogin } from "./logins.ts";

/** Amounts are in reais; negative is money out. */
export type MonthlyEntry = [dayOfMonth: number, description: string, amount: number];

export interface InstallmentPurchase {
  description: string;
  amount: number;
  installmentCount: number;
  monthsAgo: number;
}

export interface ClientProfile {
  name: string;
  email: string;
  phone: string;
  bankName: string;
  /** Months of history, the current one included. 0 leaves the invite pending. */
  monthCount: number;
  /** Multiplies the card purchases. */
  spendingFactor: number;
  monthlyEntries: MonthlyEntry[];
  installmentPurchases: InstallmentPurchase[];
  /** Recipients of recent PIX transfers, which go to Review. */
  pixRecipients: string[];
}

const BASE_PROFILE = {
  monthCount: 12,
  spendingFactor: 1,
  monthlyEntries: [],
  installmentPurchases: [],
  pixRecipients: [],
};

export const CLIENT_PROFILES = {
  /** Salaried, saves a little, overspends on food. */
  ana: {
    ...BASE_PROFILE,
    name: clientLogin.name,
    email: clientLogin.email,
    phone: "+5511987650101",
    bankName: "Itaú",
    monthlyEntries: [
      [1, "SALARIO TECELAR LTDA", 8000],
      [6, "PAGAMENTO ALUGUEL", -2500],
      [7, "APLICACAO POUPANCA", -1000],
      [12, "SMART FIT", -129.9],
    ],
    installmentPurchases: [
      { description: "Móveis Cedro", amount: 236.34, installmentCount: 6, monthsAgo: 2 },
      { description: "Magazine Luiza", amount: 189.9, installmentCount: 10, monthsAgo: 4 },
    ],
    pixRecipients: ["Carlos Nunes", "Carlos Nunes", "Lúcia Amarante"],
  },
  /** In debt: a loan, overdraft interest and a negative balance. */
  bruno: {
    ...BASE_PROFILE,
    name: "Bruno Tavares",
    email: "bruno.tavares@example.com",
    phone: "+5521987650102",
    bankName: "Bradesco",
    spendingFactor: 0.9,
    monthlyEntries: [
      [1, "SALARIO TRANSPORTES MARE ALTA", 5200],
      [2, "PAGAMENTO ALUGUEL", -1900],
      [3, "PARCELA EMPRESTIMO PESSOAL", -870],
      [3, "JUROS CHEQUE ESPECIAL", -214.6],
      [4, "TARIFA PACOTE DE SERVICOS", -49.9],
    ],
    installmentPurchases: [
      { description: "Casas Bahia", amount: 412.5, installmentCount: 12, monthsAgo: 5 },
    ],
  },
  /** Saves a third of her income for an apartment. */
  camila: {
    ...BASE_PROFILE,
    name: "Camila Moreira",
    email: "camila.moreira@example.com",
    phone: "+5531987650103",
    bankName: "Inter",
    spendingFactor: 0.8,
    monthlyEntries: [
      [1, "SALARIO NUVEM ALTA SISTEMAS", 11400],
      [2, "RENDIMENTO POUPANCA", 312.45],
      [5, "PAGAMENTO ALUGUEL", -2800],
      [6, "APLICACAO CDB", -3500],
    ],
  },
  /** Self-employed. */
  diego: {
    ...BASE_PROFILE,
    name: "Diego Sampaio",
    email: "diego.sampaio@example.com",
    phone: "+5541987650104",
    bankName: "C6",
    monthlyEntries: [
      [2, "PRO LABORE ESTUDIO SAMPAIO", 6300],
      [8, "PAGAMENTO CONDOMINIO", -780],
      [9, "UNIMED", -640],
      [20, "PAGAMENTO DAS SIMPLES NACIONAL", -378],
    ],
  },
  /** Has not accepted the invite. */
  elisa: {
    ...BASE_PROFILE,
    name: "Elisa Fontes",
    email: "elisa.fontes@example.com",
    phone: "+5551987650105",
    bankName: "Caixa",
    monthCount: 0,
  },
  /** Pays many people by PIX. */
  felipe: {
    ...BASE_PROFILE,
    name: "Felipe Lacerda",
    email: "felipe.lacerda@example.com",
    phone: "+5561987650106",
    bankName: "Banco do Brasil",
    spendingFactor: 0.7,
    monthlyEntries: [
      [1, "PROVENTOS PREFEITURA MUNICIPAL", 6100],
      [5, "PRESTACAO FINANCIAMENTO VEICULO", -1180],
      [7, "PORTO SEGURO AUTO", -236],
    ],
    pixRecipients: [
      "Joaquim Neves",
      "Rita Camargo",
      "Joaquim Neves",
      "Otávio Prates",
      "Rita Camargo",
      "Sônia Valadares",
      "Joaquim Neves",
    ],
  },
  /** Supports a family of four. */
  gabriela: {
    ...BASE_PROFILE,
    name: "Gabriela Antunes de Albuquerque Figueiredo",
    email: "gabriela.antunes@example.com",
    phone: "+5571987650107",
    bankName: "Santander",
    spendingFactor: 2.1,
    monthlyEntries: [
      [1, "SALARIO CONSTRUTORA HORIZONTE", 18900],
      [5, "COLEGIO SANTA CECILIA", -3480],
      [6, "PAGAMENTO CONDOMINIO", -1650],
      [8, "SULAMERICA SAUDE", -2140],
    ],
    installmentPurchases: [
      { description: "Latam Airlines", amount: 864.2, installmentCount: 8, monthsAgo: 3 },
    ],
  },
  /** A new client, with one full month of data. */
  henrique: {
    ...BASE_PROFILE,
    name: "Henrique Paiva",
    email: "henrique.paiva@example.com",
    phone: "+5581987650108",
    bankName: "Caixa",
    monthCount: 2,
    spendingFactor: 0.6,
    monthlyEntries: [
      [1, "SALARIO GRAFICA FAROL", 3900],
      [5, "PAGAMENTO ALUGUEL", -1200],
    ],
  },
} satisfies Record<string, ClientProfile>;
