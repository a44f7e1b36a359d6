import { keyFileOf } from "./crypto/data-key";
import { backUp } from "./db/backup";
import { SetupProblem } from "./errors";
import { runCommand } from "./run-command";
import { readSettings } from "./settings";

runCommand("No backup was made", async () => {
  const [destination, ...extra] = process.argv.slice(2);
  if (extra.length > 0 || destination?.startsWith("-")) {
    throw new SetupProblem("Usage: npm run backup [-- FILE_OR_FOLDER]");
  }
  const settings = readSettings(process.env);
  console.log(`Backed up to ${await backUp(settings, destination)}`);
  const key = settings.DATA_KEY ? "DATA_KEY" : keyFileOf(settings);
  console.log(`It cannot be read without ${key}. Keep a copy of that key too, in another place.`);
});
