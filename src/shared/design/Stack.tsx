import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { spacing } from "@/constants/theme";

export interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

/** Lays out its children in a column. */
export function Stack({ gap = "md", style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap: spacing[gap] }, style]} />;
}
