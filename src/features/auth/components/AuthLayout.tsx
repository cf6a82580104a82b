import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { spacing } from "@/constants/theme";
import { FormPage } from "@/shared/components";
import { Logo, Stack, Text } from "@/shared/design";

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** A text button at the bottom of the screen. */
  footer: ReactNode;
  children: ReactNode;
}

export function AuthLayout({ title, subtitle, footer, children }: AuthLayoutProps): ReactNode {
  return (
    <SafeAreaView style={styles.fill}>
      <FormPage>
        <Stack gap="lg" style={styles.content}>
          <Logo />
          <Stack gap="xs" style={styles.heading}>
            <Text role="heading" variant="display">
              {title}
            </Text>
            <Text variant="row" color="onSurfaceVariant">
              {subtitle}
            </Text>
          </Stack>
          {children}
        </Stack>
        {footer}
      </FormPage>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingTop: 56 },
  heading: { marginVertical: spacing.sm },
});
