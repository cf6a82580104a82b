import type { ReactNode } from "react";
import type { Schema } from "@/services/api";
import { Avatar } from "@/shared/design";
import { getCategoryAppearance } from "../utils/categoryAppearance";

export function CategoryAvatar({ category }: { category: Schema<"Category"> }): ReactNode {
  return <Avatar {...getCategoryAppearance(category)} />;
}
