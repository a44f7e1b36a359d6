import { ensureBrowser } from "./support/browser";
import { runTool } from "./support/project";
import { buildWebApp } from "./support/web-build";

ensureBrowser();
buildWebApp();
runTool("@playwright/test/cli", ["test", ...process.argv.slice(2)]);
