import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { logFailure } from "../log";
import type { Engine, Tables } from "./schema";

const MIGRATION_LOCK = 2125;

export function openPostgres(connectionString: string): Engine {
  const types = new pg.TypeOverrides();
  // Times and sequence numbers are far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 8_000 });
  // Without these listeners, a dropped connection would end the process. The query that it served still fails.
  pool.on("error", (error) => logFailure("An idle database connection", error));
  pool.on("connect", (client) => client.on("error", (error) => logFailure("A database connection", error)));
  return {
    db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }),
    bytesType: "bytea",
    beginAlone: ["begin", `select pg_advisory_xact_lock(${MIGRATION_LOCK})`],
    // PostgreSQL reclaims dead rows and recycles its log on its own schedule.
    scrub: async () => {},
  };
}
