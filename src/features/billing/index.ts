export { BillingScreen, type BillingParams } from "./components/BillingScreen";
export { NewChargeFlow } from "./components/NewChargeFlow";
export { OpenChargesCard } from "./components/OpenChargesCard";
export { PaymentAccountSettings } from "./components/PaymentAccountSettings";
export { PaymentsScreen } from "./components/PaymentsScreen";
export { useOpenCharges } from "./hooks/billingQueries";
