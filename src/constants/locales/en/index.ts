import accounts from "./accounts.json";
import auth from "./auth.json";
import categories from "./categories.json";
import clients from "./clients.json";
import common from "./common.json";
import errors from "./errors.json";
import imports from "./imports.json";
import overview from "./overview.json";
import review from "./review.json";
import settings from "./settings.json";
import simulators from "./simulators.json";
import transactions from "./transactions.json";

export const en = {
  accounts,
  auth,
  categories,
  clients,
  common,
  errors,
  imports,
  overview,
  review,
  settings,
  simulators,
  transactions,
};
