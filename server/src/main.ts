import { createApp } from "./app.ts";
import { builtInCategorizer } from "./categorization/index.ts";
import { parseConfig } from "./config.ts";
import { createContext, systemClock } from "./context.ts";
import { assertMigrated } from "./db/migrations.ts";
import { builtInPlanGenerator } from "./planning/index.ts";
import { createChatCompletionsModel } from "./providers/languageModel/chatCompletionsModel.ts";
import { createGoogleCalendar } from "./providers/calendar/googleCalendar.ts";
import { createSmtpMailer } from "./providers/mailer/smtpMailer.ts";
import { createGorushPushSender } from "./providers/push/gorushPushSender.ts";
import { exitWithStartupError, startServer } from "./server.ts";
import { createPixBilling } from "./providers/billing/pixBilling.ts";

async function main(): Promise<void> {
  const context = createContext(parseConfig(process.env), {
    clock: systemClock,
    mailer: createSmtpMailer(process.env),
    categorizer: builtInCategorizer,
    planGenerator: builtInPlanGenerator,
    languageModel: createChatCompletionsModel(process.env),
    billing: createPixBilling(process.env),
    pushSender: createGorushPushSender(process.env),
    calendar: createGoogleCalendar(process.env),
    // Open Finance is open only to licensed institutions; a partner's adapter goes here.
    openFinance: null,
  });
  await assertMigrated(context.pool);
  await startServer(context, createApp(context));
}

main().catch(exitWithStartupError);
