import type { NavigationProp } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { AccentName } from "@/constants/theme";
import { getCategoryAppearance } from "@/features/categories";
import type { Schema } from "@/services/api";
import type { IconName } from "@/shared/design";
import type { DateFormatter, OpenClientSection } from "@/shared/hooks";
import { getLocalDateTime } from "@/shared/utils";

type NotificationType = Schema<"Notification">["type"];
type TypedNotification<Type extends NotificationType> = Schema<"Notification"> & { type: Type };

export interface NotificationView {
  avatar: { icon: IconName; accent: AccentName };
  /** Also shown in the toast, so it names no amounts. */
  title: string;
  /** Who the notification is about. Only an educator sees it. */
  personName?: string | null;
  detail?: string;
  openSubject(): void;
}

interface ViewContext {
  t: TFunction;
  user: Schema<"User">;
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, "navigate">;
  openClientSection: OpenClientSection;
  formatDate: DateFormatter;
  formatMoney(cents: number): string;
}

type ViewFactories = {
  [Type in NotificationType]: (
    notification: TypedNotification<Type>,
    context: ViewContext,
  ) => NotificationView;
};

function createGenericView(
  { clientName }: Schema<"Notification">,
  { t, navigation }: ViewContext,
): NotificationView {
  return {
    avatar: { icon: "bell-outline", accent: "slate" },
    title: t("notifications.generic"),
    personName: clientName,
    openSubject: () => navigation.navigate("Notifications"),
  };
}

type MeetingNotificationType = Extract<NotificationType, `meeting_${string}`>;

const MEETING_AVATARS: Record<MeetingNotificationType, NotificationView["avatar"]> = {
  meeting_booked: { icon: "calendar-check-outline", accent: "teal" },
  meeting_rescheduled: { icon: "calendar-clock-outline", accent: "blue" },
  meeting_cancelled: { icon: "calendar-remove-outline", accent: "slate" },
  meeting_move_reverted: { icon: "calendar-alert-outline", accent: "amber" },
};

function createMeetingView(
  { type, attendeeName, start }: TypedNotification<MeetingNotificationType>,
  { t, user, formatDate, navigation }: ViewContext,
): NotificationView {
  const localStart = getLocalDateTime(start, user.timeZone);
  const calendarDay = { screen: "Calendar", params: { date: localStart.slice(0, 10) } } as const;
  return {
    avatar: MEETING_AVATARS[type],
    title: t(`calendar.notifications.${type}`),
    personName: attendeeName,
    detail: `${formatDate(localStart, "dayHeading")}, ${formatDate(localStart, "time")}`,
    openSubject: () =>
      user.role === "educator"
        ? navigation.navigate("EducatorTabs", calendarDay, { pop: true })
        : navigation.navigate("Meetings"),
  };
}

const BILLING_AVATARS = {
  sale_received: { icon: "cash-check", accent: "green" },
  renewal_failed: { icon: "cash-remove", accent: "amber" },
  charge_created: { icon: "receipt-text-outline", accent: "teal" },
} satisfies Record<string, NotificationView["avatar"]>;

function createBillingView(
  {
    type,
    clientId,
    clientName,
    subjectId,
    amountCents,
  }: TypedNotification<keyof typeof BILLING_AVATARS>,
  { t, user, formatMoney, navigation }: ViewContext,
): NotificationView {
  const chargeSheet = { screen: "Billing", params: { chargeId: subjectId } } as const;
  return {
    avatar: BILLING_AVATARS[type],
    title: t(`billing.notifications.${type}`),
    personName: clientName,
    detail: formatMoney(amountCents),
    openSubject() {
      if (user.role === "client")
        navigation.navigate("ClientTabs", { screen: "ClientHome" }, { pop: true });
      else if (clientId) navigation.navigate("EducatorTabs", chargeSheet, { pop: true });
      // The payment of a deleted client has no charge.
      else navigation.navigate("Payments");
    },
  };
}

/** One entry per type of the API. A type without an entry does not compile. */
const VIEW_FACTORIES: ViewFactories = {
  limit_exceeded: (
    { clientId, clientName, category, month, overCents },
    { t, formatDate, formatMoney, openClientSection },
  ) => ({
    avatar: category ? getCategoryAppearance(category) : { icon: "gauge-full", accent: "orange" },
    title: t("notifications.limitExceeded", { category: category?.name }),
    personName: clientName,
    detail: t("notifications.limitExcess", {
      amount: formatMoney(overCents),
      month: formatDate(month, "monthName"),
    }),
    openSubject: () => clientId && openClientSection(clientId, "Limits", month),
  }),
  plan_released: ({ clientId, subjectId, month }, { t, formatDate, navigation }) => ({
    avatar: { icon: "file-document-outline", accent: "teal" },
    title: t("notifications.planReleased", { month: formatDate(month, "monthName") }),
    openSubject: () => clientId && navigation.navigate("Plan", { clientId, planId: subjectId }),
  }),
  bank_reconnect_required: ({ clientId, clientName, institution }, { t, openClientSection }) => ({
    avatar: { icon: "bank-off-outline", accent: "amber" },
    title: t("notifications.reconnectBank", { institution }),
    personName: clientName,
    detail: t("notifications.syncStopped"),
    openSubject: () => clientId && openClientSection(clientId, "Banks"),
  }),
  lead_captured: ({ subjectId, leadName }, { t, navigation }) => ({
    avatar: { icon: "filter-plus-outline", accent: "violet" },
    title: t("leads.captured"),
    personName: leadName,
    openSubject: () =>
      navigation.navigate(
        "EducatorTabs",
        { screen: "Leads", params: { leadId: subjectId } },
        { pop: true },
      ),
  }),
  meeting_booked: createMeetingView,
  meeting_rescheduled: createMeetingView,
  meeting_cancelled: createMeetingView,
  meeting_move_reverted: createMeetingView,
  calendar_relink_required: (_notification, { t, navigation }) => ({
    avatar: { icon: "calendar-alert-outline", accent: "amber" },
    title: t("calendar.google.statuses.relink_required.title"),
    detail: t("calendar.google.relinkNotice"),
    openSubject: () => navigation.navigate("Settings"),
  }),
  sale_received: createBillingView,
  renewal_failed: createBillingView,
  charge_created: createBillingView,
};

export function createNotificationView<Type extends NotificationType>(
  notification: TypedNotification<Type>,
  context: ViewContext,
): NotificationView {
  const type: Type = notification.type;
  if (type in VIEW_FACTORIES) return VIEW_FACTORIES[type](notification, context);
  // A newer server can send a type that this version of the app lacks.
  return createGenericView(notification, context);
}
