import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import type { Schema } from "@/services/api";
import type { PickedFile } from "@/services/filePicker";
import { showErrorToast } from "@/shared/utils";
import { setBackgroundImport } from "./backgroundImportStore";
import { getImportPath, useUploadStatement } from "./importQueries";

type Upload = PickedFile & { idempotencyKey: string };

interface StatementUpload {
  uploadFile(file: Upload): void;
  file: Upload | undefined;
  error: Error | null;
  isPending: boolean;
}

/** Opens the import's screen after the upload. If the caller unmounted meanwhile, the result arrives as a notice. */
export function useStatementUpload(clientId: string, onUploaded: () => void): StatementUpload {
  const navigation = useNavigation();
  const { mutateAsync, variables, error, isPending } = useUploadStatement(clientId);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  function handleSuccess(statement: Schema<"Import">): void {
    if (!isMountedRef.current) return setBackgroundImport(getImportPath(statement));
    onUploaded();
    navigation.navigate("Import", getImportPath(statement));
  }

  function handleFailure(uploadError: unknown): void {
    if (!isMountedRef.current) showErrorToast(uploadError);
  }

  return {
    uploadFile: (file) => void mutateAsync(file).then(handleSuccess, handleFailure),
    file: variables,
    error,
    isPending,
  };
}
