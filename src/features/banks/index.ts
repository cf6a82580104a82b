export { BanksSection } from "./components/BanksSection";
export { ClientBanksScreen } from "./components/ClientBanksScreen";
