import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schema } from "@/services/api";
import { Badge, ListRow, MoneyText, Stack, type ListRowProps } from "@/shared/design";
import { getStatusBadge } from "../utils/chargeLabels";

export function ChargeRow({
  charge,
  ...rowProps
}: ListRowProps & { charge: Schema<"Charge"> }): ReactNode {
  const { t } = useTranslation();
  const trailing = (
    <Stack gap="xs" style={styles.trailing}>
      <MoneyText cents={charge.amountCents} />
      <Badge {...getStatusBadge(charge, t)} />
    </Stack>
  );
  return <ListRow {...rowProps} isCompact trailing={trailing} />;
}

const styles = StyleSheet.create({ trailing: { alignItems: "flex-end" } });
