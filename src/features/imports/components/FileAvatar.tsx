import type { ReactNode } from "react";
import type { Schema } from "@/services/api";
import { Avatar } from "@/shared/design";

const APPEARANCES = {
  pdf: { icon: "file-pdf-box", accent: "pink" },
  image: { icon: "image-outline", accent: "violet" },
  sheet: { icon: "file-table-outline", accent: "green" },
  unknown: { icon: "file-outline", accent: "slate" },
} as const;

export function FileAvatar({ fileType }: Pick<Schema<"Import">, "fileType">): ReactNode {
  return <Avatar {...APPEARANCES[fileType ?? "unknown"]} />;
}
