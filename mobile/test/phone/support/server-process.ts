// Runs in a process of its own, because the phone presets cannot load the server's modules.
import { startLocalServer } from "../../../../scripts/support/local-server";

const clockShift = Number(process.argv[2]) - Date.now();

void startLocalServer({}, () => Date.now() + clockShift).then((server) => {
  process.on("message", async ({ call, args }: any) => {
    process.send(
      await Promise.resolve(server[call](...args)).then(
        (result) => ({ result }),
        (error) => ({ error: error.message }),
      ),
    );
  });
  process.on("disconnect", () => void server.close());
  process.send({ result: server.url });
});
