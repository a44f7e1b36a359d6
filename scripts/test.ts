import { runTool } from "./support/project";

runTool("jest/bin/jest", ["--ci"]);
void import("./test-e2e");
