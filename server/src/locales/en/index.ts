import accounts from "./accounts.json" with { type: "json" };
import banks from "./banks.json" with { type: "json" };
import billing from "./billing.json" with { type: "json" };
import booking from "./booking.json" with { type: "json" };
import calendarSync from "./calendarSync.json" with { type: "json" };
import categories from "./categories.json" with { type: "json" };
import invites from "./invites.json" with { type: "json" };
import landing from "./landing.json" with { type: "json" };
import leads from "./leads.json" with { type: "json" };
import meetings from "./meetings.json" with { type: "json" };
import notifications from "./notifications.json" with { type: "json" };
import passwordLinks from "./passwordLinks.json" with { type: "json" };
import planPdf from "./planPdf.json" with { type: "json" };
import planText from "./planText.json" with { type: "json" };
import profile from "./profile.json" with { type: "json" };
import transactions from "./transactions.json" with { type: "json" };
import website from "./website.json" with { type: "json" };

export const en = {
  accounts,
  banks,
  billing,
  booking,
  calendarSync,
  categories,
  invites,
  landing,
  leads,
  meetings,
  notifications,
  passwordLinks,
  planPdf,
  planText,
  profile,
  transactions,
  website,
};
