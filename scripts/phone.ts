import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { SetupProblem } from "../server/src/errors";
import { runCommand } from "../server/src/run-command";
import { startServer } from "../server/src/start";
import { EXPO_CLI, expoOptions, toolPath } from "./support/project";

const VIRTUAL_INTERFACE = /^(docker|br-|veth|vmnet|vbox|virbr|utun|tun|tap|vEthernet)/;

function addressOnThisNetwork(): string {
  const found = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!found) throw new SetupProblem("This computer is on no network. Join the phone's Wi-Fi, or set HOST.");
  return found.address;
}

runCommand("The app was not served", async () => {
  const host = process.env.HOST || addressOnThisNetwork();
  const server = await startServer({ ...process.env, HOST: host });
  console.log(`The API is at ${server.url}. Sign-in codes are printed here unless SMTP_URL is set.`);
  const expo = spawn(process.execPath, [toolPath(EXPO_CLI), "start", ...process.argv.slice(2)], {
    ...expoOptions({ EXPO_PUBLIC_API_URL: server.url, REACT_NATIVE_PACKAGER_HOSTNAME: host }),
    stdio: "inherit",
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
  expo.on("exit", () => void server.close());
});
