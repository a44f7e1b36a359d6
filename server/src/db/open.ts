import type { Settings } from "../settings";
import { migrate } from "./migrate";
import { openPostgres } from "./postgres";
import type { Engine } from "./schema";
import { databaseFileOf, openSqlite } from "./sqlite";

export async function openDatabase(settings: Settings): Promise<Engine> {
  const engine = settings.DATABASE_URL ? openPostgres(settings.DATABASE_URL) : openSqlite(databaseFileOf(settings));
  try {
    await migrate(engine);
    return engine;
  } catch (error) {
    await engine.db.destroy();
    throw error;
  }
}
