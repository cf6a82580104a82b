import { randomUUID } from "node:crypto";
import type { Context } from "../../src/context.ts";
import { captureLead } from "../../src/features/leads/capture.ts";
import type { NewLead } from "../../src/features/leads/schemas.ts";
import { convertLead, createLead } from "../../src/features/leads/service.ts";
import { updatePractice } from "../../src/features/practice/service.ts";
import { DAY_MS, HOUR_MS } from "../../src/utils/dates.ts";
import { createPastContext } from "./pastContext.ts";
import type { SeededPractice } from "./seededPractice.ts";

const CAPTURE_TEXT = {
  headline: "Saia do vermelho sem abrir mão de viver",
  introduction:
    "Há oito anos ajudo famílias a organizar o orçamento, quitar dívidas e montar a primeira reserva. Deixe seu contato: a primeira conversa é gratuita.",
};

const VISITORS = [
  {
    ageHours: 3,
    name: "Patrícia Nogueira",
    email: "patricia.nogueira@example.com",
    phone: "+5511976543210",
    source: "instagram",
  },
  {
    ageHours: 27,
    name: "Thiago Barreto",
    email: "thiago.barreto@example.com",
    phone: "+5521988112233",
    source: "capture_page",
  },
];

const LEADS: (NewLead & { ageDays: number })[] = [
  {
    ageDays: 3,
    stage: "contacted",
    name: "Maria Eduarda Cavalcanti de Albuquerque",
    email: "duda.cavalcanti@example.com",
    phone: "+5581999887766",
    source: "event",
    notes: "Assistiu à palestra na empresa. Pediu retorno depois do dia 15.",
  },
  {
    ageDays: 1,
    stage: "booked",
    name: "Vinícius Rocha",
    email: "vinicius.rocha@example.com",
    phone: "+5531991234567",
    source: "booking_page",
  },
  {
    ageDays: 2,
    stage: "proposal",
    name: "João Prado",
    email: "joao.prado@example.com",
    phone: "+5511965432109",
    source: "capture_page",
    notes: "Quer quitar o rotativo antes de trocar de carro. Proposta: acompanhamento trimestral.",
  },
  {
    ageDays: 5,
    stage: "proposal",
    name: "Larissa Viana",
    email: "larissa.viana@example.com",
    phone: "+5541996543210",
    source: "referral",
    notes: "Indicada pela Camila. Vai decidir com o marido.",
  },
  {
    ageDays: 12,
    stage: "proposal",
    name: "Rafael Couto",
    email: "rafael.couto@example.com",
    phone: "+5519987651234",
    source: "instagram",
  },
  {
    ageDays: 20,
    stage: "lost",
    name: "Sônia Meireles",
    email: "sonia.meireles@example.com",
    source: "referral",
    notes: "Prefere retomar depois das férias.",
  },
];

export async function seedLeads(
  context: Context,
  { educator, clients }: SeededPractice,
): Promise<void> {
  await updatePractice(context.db, educator.id, CAPTURE_TEXT);
  for (const { ageHours, ...visitor } of VISITORS)
    await captureLead(createPastContext(context, ageHours * HOUR_MS), educator.id, visitor);
  for (const { ageDays, ...lead } of LEADS)
    await createLead(createPastContext(context, ageDays * DAY_MS), educator.id, randomUUID(), lead);

  const { name, email, phone } = clients.elisa;
  const { id } = await createLead(
    createPastContext(context, 15 * DAY_MS),
    educator.id,
    randomUUID(),
    { name, email, phone, source: "instagram" },
  );
  await convertLead(createPastContext(context, 2 * DAY_MS), educator.id, id);
}
