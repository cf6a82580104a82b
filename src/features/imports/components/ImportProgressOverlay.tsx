import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes } from "@/constants/theme";
import { Snackbar } from "@/shared/components";
import { Spinner } from "@/shared/design";
import { useColors } from "@/shared/hooks";
import { showToast } from "@/shared/utils";
import { setBackgroundImport, useBackgroundImportStore } from "../hooks/backgroundImportStore";
import { isBeingRead, useImport, type ImportPath } from "../hooks/importQueries";

function ImportProgress({ path }: { path: ImportPath }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { data: statement, isError } = useImport(path);

  useEffect(() => {
    if (isBeingRead(statement) && !isError) return;
    setBackgroundImport(null);
    if (statement?.status === "review" || statement?.status === "failed") {
      const action = {
        label: t("common.open"),
        onPress: () => navigation.navigate("Import", path),
      };
      showToast(
        t(`imports.finished.${statement.status}`, { fileName: statement.fileName }),
        action,
      );
    }
  }, [isError, navigation, path, statement, t]);

  return (
    statement && (
      <View style={[styles.overlay, { bottom: insets.bottom + sizes.floatingButtonClearance }]}>
        <Snackbar
          leading={<Spinner color={colors.inverseOnSurface} />}
          message={t("imports.reading", { fileName: statement.fileName })}
        />
      </View>
    )
  );
}

/** Shows, on any screen, the progress of an import that the user left, and then its result. */
export function ImportProgressOverlay(): ReactNode {
  const path = useBackgroundImportStore((state) => state.path);
  return path && <ImportProgress path={path} />;
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
});
