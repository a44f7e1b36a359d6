import type { IRouter } from "express";
import { Refusal } from "../errors";
import { logFailure } from "../log";
import type { Context } from "../services/context";

export function addHealthRoute(app: IRouter, { db }: Context): void {
  app.get("/health", async (_request, response) => {
    try {
      await db.selectFrom("format").select("version").execute();
    } catch (error) {
      logFailure("The health check", error);
      throw new Refusal(503, "database_unreachable", "The database does not answer.");
    }
    response.json({ status: "ok" });
  });
}
