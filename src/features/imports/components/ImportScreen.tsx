import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { QueryBoundary, ScreenLayout, ScrollPage } from "@/shared/components";
import { Button, Spinner, StateMessage } from "@/shared/design";
import { setBackgroundImport } from "../hooks/backgroundImportStore";
import { isBeingRead, useImport, type ImportPath } from "../hooks/importQueries";
import { FailureStep } from "./FailureStep";
import { MappingStep } from "./MappingStep";
import { PasswordStep } from "./PasswordStep";
import { ReviewStep } from "./ReviewStep";
import { YearStep } from "./YearStep";

function ReadingStep({ path, fileName }: { path: ImportPath; fileName: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener("beforeRemove", () => setBackgroundImport(path)),
    [navigation, path],
  );
  return (
    <ScrollPage>
      <StateMessage
        icon="text-box-search-outline"
        title={t("imports.reading", { fileName })}
        description={t("imports.readingDescription")}
      >
        <Spinner size="large" />
        <Button variant="text" label={t("imports.continueElsewhere")} onPress={navigation.goBack} />
      </StateMessage>
    </ScrollPage>
  );
}

export function ImportScreen({
  route: { params: path },
}: StaticScreenProps<ImportPath>): ReactNode {
  const { t } = useTranslation();
  const query = useImport(path);

  function renderStep(statement: Schema<"Import">): ReactNode {
    const { error, tablePreview, fileName } = statement;
    if (isBeingRead(statement)) return <ReadingStep path={path} fileName={fileName} />;
    if (error === "password_required" || error === "password_incorrect")
      return <PasswordStep path={path} wasIncorrect={error === "password_incorrect"} />;
    if (error === "year_missing") return <YearStep path={path} />;
    if (tablePreview)
      return (
        <MappingStep path={path} table={tablePreview} hasFailed={error !== "mapping_required"} />
      );
    if (error) return <FailureStep path={path} error={error} />;
    return (
      <StateMessage
        icon="check"
        tone="positive"
        title={t("imports.saved", { count: statement.savedRowCount ?? 0 })}
      />
    );
  }

  if (query.data?.review)
    return <ReviewStep key={path.importId} statement={query.data} review={query.data.review} />;
  return (
    <ScreenLayout isModal title={t("imports.importStatement")}>
      <QueryBoundary hasHero query={query}>
        {renderStep}
      </QueryBoundary>
    </ScreenLayout>
  );
}
