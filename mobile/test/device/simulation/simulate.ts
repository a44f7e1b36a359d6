import { SyncServer } from "../support/sync-server";
import { ACTIONS } from "./actions";
import { World } from "./world";

const TURNS = 60;

const LOTS = Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array<string>(weight * 10).fill(name));

/** One run, the same for the same seed. Rejects with the actions taken and what went wrong. */
export async function simulate(seed: number, alsoTaken: readonly string[] = []): Promise<void> {
  const server = await SyncServer.start();
  const world = new World(server, seed);
  const names = Array.from({ length: TURNS }, () => world.pick(LOTS));
  for (const name of alsoTaken) names.splice(TURNS / 2 + world.below(TURNS / 2), 0, name);
  const taken: string[] = [];
  try {
    await world.signEveryoneIn();
    for (const name of names) {
      const client = world.pick(world.clients);
      taken.push(`${client.name} ${name}`);
      server.now += world.pick([0, 1, 5_000, 60_000]);
      await ACTIONS[name][1](world, client);
    }
    await world.settle();
  } catch (cause) {
    throw new Error(`Seed ${seed} failed after: ${taken.join(", ")}\n${cause.stack}`, { cause });
  } finally {
    await server.stop();
  }
}
