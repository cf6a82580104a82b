import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ShareLinkSheet } from "@/shared/components";
import { Button, Notice } from "@/shared/design";
import { useServices } from "@/shared/hooks";
import { showErrorToast } from "@/shared/utils";
import type { Availability } from "../hooks/calendarQueries";

interface BookingLinkSheetProps {
  availability: Availability;
  onClose(): void;
}

export function BookingLinkSheet({
  availability: { bookingUrl, ranges },
  onClose,
}: BookingLinkSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { webBrowser } = useServices();

  function openAvailability(): void {
    onClose();
    navigation.navigate("Availability");
  }

  return (
    <ShareLinkSheet
      title={t("calendar.bookingLink")}
      subtitle={t("calendar.bookingLinkDescription")}
      url={bookingUrl}
      onClose={onClose}
    >
      {ranges.length === 0 ? (
        <Notice tone="warning" message={t("calendar.noAvailability")} onPress={openAvailability} />
      ) : (
        <Button
          requiresConnection
          variant="text"
          icon="open-in-new"
          label={t("links.preview")}
          onPress={() => webBrowser.openPage(bookingUrl).catch(showErrorToast)}
        />
      )}
    </ShareLinkSheet>
  );
}
