// The installed package's one command. It is bundled into dist/, beside the web app.
import { join } from "node:path";

const USAGE = `Usage: self-employed-expense-tracker                 serve the API and the web app
       self-employed-expense-tracker backup [PATH]   copy the database, also while it is being served`;

const [command] = process.argv.splice(2, 1);

if (command === undefined) {
  process.env.WEB_DIR ??= join(__dirname, "web");
  void import("../server/src/main");
} else if (command === "backup") {
  void import("../server/src/backup-command");
} else {
  console.error(USAGE);
  process.exitCode = command === "--help" ? 0 : 2;
}
