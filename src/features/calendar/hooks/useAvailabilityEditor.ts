import { useTranslation } from "react-i18next";
import { showErrorToast, showToast } from "@/shared/utils";
import { useSaveAvailability, type Availability } from "./calendarQueries";

export interface AvailabilityEditor {
  /** Includes the changes that are being saved. */
  availability: Availability;
  /** With `undoMessage`, success shows a toast that offers to restore the previous values. */
  saveChanges(changes: Partial<Availability>, undoMessage?: string): void;
}

export function useAvailabilityEditor(savedAvailability: Availability): AvailabilityEditor {
  const { t } = useTranslation();
  const { mutateAsync: saveAvailability, isPending, variables } = useSaveAvailability();
  const availability = isPending ? { ...savedAvailability, ...variables } : savedAvailability;

  function saveChanges(changes: Partial<Availability>, undoMessage?: string): void {
    const undoAction = {
      label: t("common.undo"),
      onPress: () => saveAvailability(availability).catch(showErrorToast),
    };
    saveAvailability({ ...availability, ...changes }).then(() => {
      if (undoMessage) showToast(undoMessage, undoAction);
    }, showErrorToast);
  }

  return { availability, saveChanges };
}
