import type { Simulator } from "../utils/simulation";
import { consortium } from "./consortium";
import { financing } from "./financing";
import { investment } from "./investment";
import { rentOrBuy } from "./rentOrBuy";
import { retirement } from "./retirement";

export const SIMULATOR_NAMES = [
  "investment",
  "financing",
  "retirement",
  "rentOrBuy",
  "consortium",
] as const;
export type SimulatorName = (typeof SIMULATOR_NAMES)[number];

export const SIMULATORS: Record<SimulatorName, Simulator> = {
  investment,
  financing,
  retirement,
  rentOrBuy,
  consortium,
};
