import type { CategoryKey } from "../../src/categorization/index.ts";
import type { CLIENT_PROFILES } from "./clientProfiles.ts";

/** In reais: the amount in the current month, and its change in each earlier month. */
export type AmountHistory = [currentAmount: number, monthlyChange: number];

export interface CoachingProfile {
  /** Limits that this month's spending exceeds, if it has any. */
  exceededLimits?: CategoryKey[];
  /** Limits above the client's usual spending. */
  limits?: CategoryKey[];
  assets?: { name: string; isEmergencyReserve?: boolean; history: AmountHistory }[];
  debts?: {
    creditor: string;
    rate: number;
    monthlyPaymentCents?: number;
    history: AmountHistory;
  }[];
  goals?: { title: string; targetCents: number; dueInMonths: number; history: AmountHistory }[];
  tasks?: [title: string, dueInDays: number][];
  notes?: string[];
  /** Plans for the last complete months. An earlier plan's first actions become tasks. */
  planCount?: number;
  completedActionIndexes?: number[];
  isLatestPlanDraft?: boolean;
  linkedAccounts?: ("checking" | "card")[];
  hasExpiredConsent?: boolean;
}

export const COACHING_PROFILES: Record<keyof typeof CLIENT_PROFILES, CoachingProfile> = {
  ana: {
    exceededLimits: ["food"],
    limits: ["groceries", "transport", "health"],
    assets: [
      { name: "Poupança", isEmergencyReserve: true, history: [18_600, 1000] },
      { name: "Caixinha de viagem", history: [4650, 350] },
      { name: "Carro", history: [38_000, -150] },
    ],
    debts: [
      {
        creditor: "Financiamento estudantil",
        rate: 0.5,
        monthlyPaymentCents: 32_000,
        history: [4480, -290],
      },
    ],
    goals: [
      {
        title: "Reserva de emergência",
        targetCents: 2_500_000,
        dueInMonths: 7,
        history: [18_600, 1000],
      },
      { title: "Viagem ao Chile", targetCents: 1_000_000, dueInMonths: 9, history: [4650, 350] },
    ],
    tasks: [
      ["Cancelar o streaming que não uso", 4],
      ["Levar marmita três vezes por semana", 12],
    ],
    notes: [
      "Primeira reunião: quer fechar a reserva antes de trocar de carro. Pede delivery quando sai tarde do trabalho.",
      "Deve receber um aumento no próximo semestre. Combinamos destinar metade à viagem.",
    ],
    planCount: 2,
    completedActionIndexes: [0, 1, 2],
    linkedAccounts: ["checking"],
  },
  bruno: {
    exceededLimits: ["transport", "shopping"],
    limits: ["food", "groceries"],
    assets: [{ name: "Moto", history: [11_500, -80] }],
    debts: [
      { creditor: "Cheque especial", rate: 8, history: [2790, 110] },
      {
        creditor: "Empréstimo pessoal",
        rate: 3.2,
        monthlyPaymentCents: 87_000,
        history: [11_240, -460],
      },
      {
        creditor: "Empréstimo do irmão",
        rate: 0,
        monthlyPaymentCents: 10_000,
        history: [900, -100],
      },
    ],
    goals: [
      { title: "Curso de logística", targetCents: 240_000, dueInMonths: 10, history: [480, 40] },
    ],
    tasks: [
      ["Pedir ao banco o saldo devedor do empréstimo", -3],
      ["Reduzir o limite do cheque especial", 6],
    ],
    notes: [
      "Evita olhar o extrato. Começar por vitórias pequenas: tarifa do pacote e assinaturas.",
    ],
    planCount: 2,
    completedActionIndexes: [1],
    isLatestPlanDraft: true,
  },
  camila: {
    limits: ["food", "groceries", "transport", "leisure"],
    assets: [
      { name: "Reserva de emergência", isEmergencyReserve: true, history: [42_300, 312] },
      { name: "Investimentos", history: [86_400, 3900] },
    ],
    goals: [
      {
        title: "Entrada do apartamento",
        targetCents: 15_000_000,
        dueInMonths: 18,
        history: [86_400, 3900],
      },
      { title: "Notebook novo", targetCents: 720_000, dueInMonths: 1, history: [7200, 600] },
    ],
    tasks: [["Levantar os custos de ITBI e escritura", 20]],
    notes: ["Procura dois quartos perto do metrô. Comparar SAC e Price na próxima reunião."],
    planCount: 1,
    linkedAccounts: ["checking", "card"],
  },
  diego: {
    limits: ["food", "transport"],
    assets: [{ name: "Reserva do estúdio", isEmergencyReserve: true, history: [14_200, 600] }],
    goals: [{ title: "Câmera nova", targetCents: 1_800_000, dueInMonths: 6, history: [6600, 550] }],
    tasks: [["Separar a conta pessoal da conta do estúdio", 9]],
    linkedAccounts: ["checking"],
    hasExpiredConsent: true,
  },
  elisa: { notes: ["Indicação da Camila. Prefere conversar à noite."] },
  felipe: {
    limits: ["groceries"],
    assets: [{ name: "Carro", history: [61_000, -300] }],
    debts: [
      {
        creditor: "Financiamento do carro",
        rate: 1.6,
        monthlyPaymentCents: 118_000,
        history: [27_900, -690],
      },
    ],
    tasks: [["Categorizar os PIX do mês", 2]],
  },
  gabriela: {
    limits: ["food", "groceries", "shopping"],
    assets: [
      { name: "Apartamento", history: [1_180_000, 2500] },
      { name: "Reserva da família", isEmergencyReserve: true, history: [54_567.89, 1500] },
    ],
    goals: [
      {
        title: "Faculdade dos filhos",
        targetCents: 30_000_000,
        dueInMonths: 96,
        history: [71_000, 2500],
      },
    ],
    linkedAccounts: ["checking"],
  },
  henrique: {
    tasks: [["Listar as dívidas e os bens", 5]],
    notes: ["Primeiro emprego. Quer sair do aluguel dividido em dois anos."],
  },
};
