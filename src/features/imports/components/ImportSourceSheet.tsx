import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "@/services/api";
import type { PickedFile } from "@/services/filePicker";
import { ModalSheet, SheetRows } from "@/shared/components";
import { Avatar, Button, ListRow, Notice, Spinner } from "@/shared/design";
import { useServices } from "@/shared/hooks";
import { describeError, showToast } from "@/shared/utils";
import { useStatementUpload } from "../hooks/useStatementUpload";

interface ImportSourceSheetProps {
  clientId: string;
  onClose(): void;
}

export function ImportSourceSheet({ clientId, onClose }: ImportSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filePicker } = useServices();
  const { uploadFile, file, error, isPending } = useStatementUpload(clientId, onClose);

  async function takePhoto(): Promise<PickedFile | null> {
    if (await filePicker.requestCameraPermission()) return filePicker.takePhoto();
    showToast(t("imports.cameraDenied"));
    return filePicker.pickDocument();
  }

  function handlePick(pickFile: () => Promise<PickedFile | null>): void {
    pickFile().then(
      (pickedFile) => pickedFile && uploadFile({ ...pickedFile, idempotencyKey: randomUUID() }),
      () => showToast(t("imports.pickFailed")),
    );
  }

  function openHistory(): void {
    onClose();
    navigation.navigate("ImportHistory", { clientId });
  }

  const sources = [
    {
      key: "file",
      icon: "file-document-outline",
      accent: "teal",
      pickFile: filePicker.pickDocument,
    },
    { key: "gallery", icon: "image-outline", accent: "violet", pickFile: filePicker.pickPhoto },
    { key: "camera", icon: "camera-outline", accent: "orange", pickFile: takePhoto },
  ] as const;
  return (
    <ModalSheet
      title={t("imports.importStatement")}
      subtitle={t("imports.sourceDescription")}
      onClose={onClose}
    >
      {error && <Notice tone="negative" message={describeError(error)} />}
      {error && file && getErrorCode(error) !== "file_too_large" && (
        <Button variant="tonal" label={t("common.retry")} onPress={() => uploadFile(file)} />
      )}
      <SheetRows>
        {isPending ? (
          <ListRow leading={<Spinner />} title={t("imports.uploading", { fileName: file?.name })} />
        ) : (
          sources.map(({ key, icon, accent, pickFile }) => (
            <ListRow
              key={key}
              requiresConnection
              leading={<Avatar icon={icon} accent={accent} />}
              title={t(`imports.sources.${key}.title`)}
              subtitle={t(`imports.sources.${key}.description`)}
              onPress={() => handlePick(pickFile)}
            />
          ))
        )}
      </SheetRows>
      <Button
        variant="text"
        icon="history"
        label={t("imports.history.title")}
        onPress={openHistory}
      />
    </ModalSheet>
  );
}
