import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Card, Icon, ListRow, SectionLabel } from "@/shared/design";
import { SIMULATOR_NAMES, SIMULATORS } from "../definitions";

export function SimulatorList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{t("simulators.title")}</SectionLabel>
      <Card isList>
        {SIMULATOR_NAMES.map((name) => (
          <ListRow
            key={name}
            leading={<Avatar icon={SIMULATORS[name].icon} accent={SIMULATORS[name].accent} />}
            title={t(`simulators.${name}.title`)}
            subtitle={t(`simulators.${name}.description`)}
            trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
            onPress={() => navigation.navigate("Simulator", { name })}
          />
        ))}
      </Card>
    </>
  );
}
