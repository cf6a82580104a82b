import { builtInCategorizer } from "../src/categorization/index.ts";
import type { Config } from "../src/config.ts";
import { createContext, type Clock, type Context } from "../src/context.ts";
import { builtInPlanGenerator } from "../src/planning/index.ts";
import { FakeCalendar } from "./fakes/FakeCalendar.ts";
import { FakeMailer } from "./fakes/FakeMailer.ts";
import { FakeOpenFinance } from "./fakes/FakeOpenFinance.ts";
import { FakePushSender } from "./fakes/FakePushSender.ts";
import { FakeBilling } from "./fakes/FakeBilling.ts";

/** A context whose providers are fakes. The dev entry, tests and benchmarks share it. */
export interface DevContext extends Context {
  mailer: FakeMailer;
  pushSender: FakePushSender;
  openFinance: FakeOpenFinance;
  calendar: FakeCalendar;
  billing: FakeBilling;
}

export function createDevContext(config: Config, clock: Clock): DevContext {
  const context = createContext(config, {
    clock,
    categorizer: builtInCategorizer,
    planGenerator: builtInPlanGenerator,
    languageModel: null,
    mailer: new FakeMailer(),
    pushSender: new FakePushSender(),
    openFinance: null,
    calendar: null,
    billing: null,
  });
  // A fake that keeps its records in the database needs the context's pool.
  return {
    ...context,
    openFinance: new FakeOpenFinance(context),
    billing: new FakeBilling(context),
    calendar: new FakeCalendar(context),
  };
}
