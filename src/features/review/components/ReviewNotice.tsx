import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/shared/design";

export function ReviewNotice({ clientId, count }: { clientId: string; count: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      icon="tag-search-outline"
      message={t("review.notice", { count })}
      onPress={() => navigation.navigate("ReviewQueue", { clientId })}
    />
  );
}
