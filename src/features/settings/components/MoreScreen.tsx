import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SimulatorList } from "@/features/simulators";
import { ScreenLayout, ScrollPage } from "@/shared/components";
import { Avatar, Card, Icon, ListRow, SectionLabel } from "@/shared/design";

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chevron = <Icon name="chevron-right" color="onSurfaceVariant" />;
  return (
    <ScreenLayout title={t("settings.more")}>
      <ScrollPage>
        <SimulatorList />
        <SectionLabel>{t("settings.preferences")}</SectionLabel>
        <Card isList>
          <ListRow
            leading={<Avatar icon="shape-outline" accent="violet" />}
            title={t("categories.title")}
            subtitle={t("settings.categoriesDescription")}
            trailing={chevron}
            onPress={() => navigation.navigate("Categories")}
          />
          <ListRow
            leading={<Avatar icon="cog-outline" accent="slate" />}
            title={t("settings.title")}
            subtitle={t("settings.description")}
            trailing={chevron}
            onPress={() => navigation.navigate("Settings")}
          />
        </Card>
      </ScrollPage>
    </ScreenLayout>
  );
}
