import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet } from "@/shared/components";
import { IconButton } from "@/shared/design";
import { showErrorToast } from "@/shared/utils";
import { getImportPath, useUpdateImport } from "../hooks/importQueries";
import { DeleteImportSheet } from "./DeleteImportSheet";
import type { ReviewProps } from "./ReviewSummaryCard";

export function ReviewMenuButton({
  statement,
  review,
  onAddRow,
}: ReviewProps & { onAddRow(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateImport = useUpdateImport(getImportPath(statement));
  const [openSheet, setOpenSheet] = useState<"menu" | "discard" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const invertSigns = (): Promise<unknown> =>
    updateImport.mutateAsync({ isSignInverted: !review.isSignInverted }).catch(showErrorToast);
  return (
    <>
      <IconButton
        requiresConnection
        icon="dots-vertical"
        label={t("imports.review.options")}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <MenuSheet
          title={t("imports.review.options")}
          onClose={closeSheet}
          items={[
            { icon: "plus", title: t("imports.review.addRow"), onPress: onAddRow },
            {
              icon: "plus-minus-variant",
              title: t("imports.review.invertSigns"),
              subtitle: t("imports.review.invertSignsDescription"),
              onPress: invertSigns,
            },
            {
              icon: "trash-can-outline",
              title: t("imports.discard.action"),
              titleColor: "negative",
              onPress: () => setOpenSheet("discard"),
            },
          ]}
        />
      )}
      {openSheet === "discard" && (
        <DeleteImportSheet
          statement={statement}
          onDeleted={navigation.goBack}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
