import { sql, type ColumnDefinitionBuilder } from "kysely";
import type { Db, Engine } from "../schema";

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const owner = (column: ColumnDefinitionBuilder) => column.notNull().references("users.id").onDelete("cascade");

export async function createFirstTables({ schema }: Db, bytes: Engine["bytesType"]): Promise<void> {
  const statements = [
    schema
      .createTable("users")
      .addColumn("id", "text", key)
      .addColumn("emailHash", "text", (column) => column.notNull().unique())
      .addColumn("sealedEmail", bytes, required)
      .addColumn("sealedKey", bytes, required)
      .addColumn("passwordHash", "text")
      .addColumn("createdAt", "bigint", required)
      .addColumn("sequence", "bigint", required)
      .addColumn("tag", "text", required)
      .addColumn("recordCount", "integer", required),
    schema
      .createTable("sessions")
      .addColumn("tokenHash", "text", key)
      .addColumn("userId", "text", owner)
      .addColumn("expiresAt", "bigint", required),
    schema.createIndex("sessionsByUser").on("sessions").column("userId"),
    schema
      .createTable("codes")
      .addColumn("emailHash", "text", key)
      .addColumn("codeHash", "text", required)
      .addColumn("tries", "integer", required)
      .addColumn("expiresAt", "bigint", required),
    schema
      .createTable("attempts")
      .addColumn("subjectHash", "text", key)
      .addColumn("count", "integer", required)
      .addColumn("expiresAt", "bigint", required),
    schema
      .createTable("records")
      .addColumn("userId", "text", owner)
      .addColumn("type", "text", required)
      .addColumn("id", "text", required)
      .addColumn("sequence", "bigint", required)
      .addColumn("life", "integer", required)
      .addColumn("deletedAt", "bigint")
      .addColumn("withdrawn", "integer", required)
      .addColumn("sealedData", bytes)
      .addPrimaryKeyConstraint("recordsKey", ["userId", "id", "type"]),
    schema.createIndex("recordsInOrder").on("records").columns(["userId", "sequence"]),
    schema
      .createIndex("recordsToErase")
      .on("records")
      .columns(["deletedAt"])
      .where("deletedAt", "is not", null)
      .where(sql.ref("sealedData"), "is not", null),
    schema
      .createTable("history")
      .addColumn("userId", "text", owner)
      .addColumn("sequence", "bigint", required)
      .addColumn("tag", "text", required)
      .addPrimaryKeyConstraint("historyKey", ["userId", "sequence"]),
    schema
      .createTable("banks")
      .addColumn("userId", "text", (column) => owner(column).primaryKey())
      .addColumn("sealedData", bytes, required),
  ];
  for (const statement of statements) await statement.execute();
}
