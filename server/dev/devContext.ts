import { builtInCategorizer } from "../src/categorization/index.ts";
import type { Config } from "../src/config.ts";
import { createContext, type Clock, type Context } from "../src/context.ts";
import { FakeMailer } from "./fakes/FakeMailer.ts";
import { FakePushSender } from "./fakes/FakePushSender.ts";

/** A context whose providers are fakes. The dev entry, tests and benchmarks share it. */
export interface DevContext extends Context {
  mailer: FakeMailer;
  pushSender: FakePushSender;
}

export function createDevContext(config: Config, clock: Clock): DevContext {
  return createContext(config, {
    clock,
    categorizer: builtInCategorizer,
    mailer: new FakeMailer(),
    pushSender: new FakePushSender(),
  });
}
