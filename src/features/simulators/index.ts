export { FinancingTablesScreen } from "./components/FinancingTablesScreen";
export { SimulatorList } from "./components/SimulatorList";
export { SimulatorScreen } from "./components/SimulatorScreen";
export type { Loan } from "./calculations/financing";
export type { SimulatorName } from "./definitions";
