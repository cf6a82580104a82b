import type { en } from "../en";
import accounts from "./accounts.json";
import assets from "./assets.json";
import auth from "./auth.json";
import availability from "./availability.json";
import banks from "./banks.json";
import billing from "./billing.json";
import booking from "./booking.json";
import calendar from "./calendar.json";
import categories from "./categories.json";
import clients from "./clients.json";
import common from "./common.json";
import debts from "./debts.json";
import errors from "./errors.json";
import goals from "./goals.json";
import home from "./home.json";
import imports from "./imports.json";
import leads from "./leads.json";
import limits from "./limits.json";
import links from "./links.json";
import notes from "./notes.json";
import notifications from "./notifications.json";
import overview from "./overview.json";
import plans from "./plans.json";
import review from "./review.json";
import settings from "./settings.json";
import simulators from "./simulators.json";
import tasks from "./tasks.json";
import tracking from "./tracking.json";
import transactions from "./transactions.json";

export const ptBR: typeof en = {
  accounts,
  assets,
  auth,
  availability,
  banks,
  billing,
  booking,
  calendar,
  categories,
  clients,
  common,
  debts,
  errors,
  goals,
  home,
  imports,
  leads,
  limits,
  links,
  notes,
  notifications,
  overview,
  plans,
  review,
  settings,
  simulators,
  tasks,
  tracking,
  transactions,
};
