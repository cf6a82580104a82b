import type { Schema } from "@/services/api";

export interface OverviewCardProps {
  clientId: string;
  overview: Schema<"Overview">;
}
