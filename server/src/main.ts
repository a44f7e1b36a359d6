import { runCommand } from "./run-command";
import { startServer } from "./start";

runCommand("The server did not start", async () => {
  const server = await startServer(process.env);
  const stop = () => runCommand("The server did not stop cleanly", server.close);
  process.on("SIGINT", stop).on("SIGTERM", stop);
  console.log(`Listening on ${server.url}`);
});
