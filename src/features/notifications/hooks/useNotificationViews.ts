import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { useDateFormatter, useMoneyFormatter, useOpenClientSection, useUser } from "@/shared/hooks";
import { createNotificationView, type NotificationView } from "../utils/notificationTypes";
import { useSetReadState } from "./notificationQueries";

/** Returns the function that words a notification. Opening its subject also marks it as read. */
export function useNotificationViews(): (notification: Schema<"Notification">) => NotificationView {
  const { t } = useTranslation();
  const user = useUser();
  const navigation = useNavigation();
  const openClientSection = useOpenClientSection();
  const formatDate = useDateFormatter();
  const formatMoney = useMoneyFormatter();
  const { mutate: setReadState } = useSetReadState();
  const context = { t, user, navigation, openClientSection, formatDate, formatMoney };

  return (notification) => {
    const view = createNotificationView(notification, context);
    return {
      ...view,
      personName: user.role === "educator" ? view.personName : null,
      openSubject() {
        if (!notification.isRead) setReadState({ id: notification.id, isRead: true });
        view.openSubject();
      },
    };
  };
}
