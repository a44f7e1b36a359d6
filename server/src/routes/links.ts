import { recordId } from "@tracker/core/records/fields";
import type { IRouter } from "express";
import { z } from "zod";
import { readInput } from "../errors";
import { signedIn } from "../middleware/signed-in";
import type { Context } from "../services/context";
import { createLinkService } from "../services/links";

const text = (most: number) => z.string("is_required").trim().max(most, `is_over_${most}_characters`).optional();

const startBody = z
  .object({ institution: text(200), linkId: recordId.optional() })
  .refine(({ institution, linkId }) => institution || linkId, { path: ["institution"], error: "is_required" });
const completeBody = z.object({ linkId: recordId, setupToken: text(4_000) });
const linkPath = z.object({ id: recordId });

export function addLinkRoutes(app: IRouter, context: Context, aggregatorUrl: string | undefined): void {
  const links = createLinkService(context, aggregatorUrl);

  app.get(
    "/links/institutions",
    signedIn(context, (_session, _request, response) => {
      response.json(links.institutions);
    }),
  );

  app.post(
    "/links/start",
    signedIn(context, async ({ userId }, request, response) => {
      const { institution, linkId } = readInput(startBody, request.body);
      response.json(await links.start(userId, institution, linkId));
    }),
  );

  app.post(
    "/links/complete",
    signedIn(context, async ({ userId }, request, response) => {
      const { linkId, setupToken } = readInput(completeBody, request.body);
      response.json(await links.complete(userId, linkId, setupToken));
    }),
  );

  app.post(
    "/links/:id/sync",
    signedIn(context, async ({ userId }, request, response) => {
      response.json(await links.sync(userId, readInput(linkPath, request.params).id));
    }),
  );

  app.delete(
    "/links/:id",
    signedIn(context, async ({ userId }, request, response) => {
      await links.remove(userId, readInput(linkPath, request.params).id);
      response.status(204).end();
    }),
  );
}
