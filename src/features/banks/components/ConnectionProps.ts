import type { Schema } from "@/services/api";

export interface ConnectionProps {
  clientId: string;
  connection: Schema<"BankConnection">;
  onReconnect(): void;
}
