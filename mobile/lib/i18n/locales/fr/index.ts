import common from "./common.json";
import auth from "./auth.json";
import settings from "./settings.json";
import reminders from "./reminders.json";
import inbox from "./inbox.json";
import transactions from "./transactions.json";
import entry from "./entry.json";
import categories from "./categories.json";
import taxes from "./taxes.json";
import reports from "./reports.json";
import homeVehicle from "./home-vehicle.json";
import accounts from "./accounts.json";
import statements from "./statements.json";

export const fr = {
  common,
  auth,
  settings,
  reminders,
  inbox,
  transactions,
  entry,
  categories,
  taxes,
  reports,
  homeVehicle,
  accounts,
  statements,
};
