import { buildWebApp, WEB_DIR } from "./support/web-build";

buildWebApp();
process.env.WEB_DIR = WEB_DIR;
void import("../server/src/main");
