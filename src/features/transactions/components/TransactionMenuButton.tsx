import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet } from "@/shared/components";
import { IconButton } from "@/shared/design";
import { useDateFormatter, useShareDownload } from "@/shared/hooks";

interface TransactionMenuButtonProps {
  clientId: string;
  month: string;
  onStartSelection(): void;
}

export function TransactionMenuButton({
  clientId,
  month,
  onStartSelection,
}: TransactionMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const shareDownload = useShareDownload();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function shareCsv(exportedMonth?: string): void {
    shareDownload.mutate({
      path: `/clients/${clientId}/transaction-export${exportedMonth ? `?month=${exportedMonth}` : ""}`,
      fileName: `${[t("transactions.fileName"), exportedMonth].filter(Boolean).join("-")}.csv`,
      mimeType: "text/csv",
    });
  }

  const shareProps = { icon: "share-variant-outline", requiresConnection: true } as const;
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t("transactions.options")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MenuSheet
          title={t("transactions.title")}
          onClose={() => setIsSheetOpen(false)}
          items={[
            {
              icon: "checkbox-multiple-marked-outline",
              title: t("transactions.selectSeveral"),
              requiresConnection: true,
              onPress: onStartSelection,
            },
            {
              icon: "tag-check-outline",
              title: t("review.rules.title"),
              onPress: () => navigation.navigate("Rules", { clientId }),
            },
            {
              ...shareProps,
              title: t("transactions.shareMonth", { month: formatDate(month, "monthName") }),
              onPress: () => shareCsv(month),
            },
            { ...shareProps, title: t("transactions.shareAll"), onPress: () => shareCsv() },
          ]}
        />
      )}
    </>
  );
}
