import type { Schema } from "@/services/api";

export interface EducatorCardProps {
  home: Schema<"EducatorHome">;
}

export interface ClientCardProps {
  clientId: string;
  home: Schema<"ClientHome">;
}
