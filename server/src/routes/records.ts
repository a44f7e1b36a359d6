import { HISTORY_HEADER, MAX_BATCH_OPERATIONS, type BatchReply } from "@tracker/core/sync/wire";
import type { IRouter, Request, Response } from "express";
import { z } from "zod";
import { readInput, Refusal } from "../errors";
import { signedIn } from "../middleware/signed-in";
import type { Context } from "../services/context";
import { pairOf } from "../services/history";
import { readChanges } from "../services/read-changes";
import type { Session } from "../services/sessions";
import { writeRecords } from "../services/write-records";

const wholeNumber = z
  .string()
  .regex(/^\d{1,15}$/, "is_not_a_whole_number")
  .transform(Number);

const syncQuery = z.object({ since: z.preprocess((since) => since || "0", wholeNumber) });
const deleteQuery = z.object({ life: wholeNumber.optional(), withdrawn: z.stringbool().optional() });
const batchBody = z.object({
  ops: z.array(z.unknown(), "must_be_a_list").max(MAX_BATCH_OPERATIONS, `has_over_${MAX_BATCH_OPERATIONS}_operations`),
});

export function addRecordRoutes(app: IRouter, context: Context): void {
  async function write({ userId }: Session, request: Request, response: Response, operations: unknown[]) {
    const { results, head } = await writeRecords(context, userId, operations, request.get(HISTORY_HEADER));
    response.set(HISTORY_HEADER, pairOf(head));
    return results;
  }

  const writeOne = (toOperation: (request: Request) => object) =>
    signedIn(context, async (session, request, response) => {
      const [result] = await write(session, request, response, [{ ...request.params, ...toOperation(request) }]);
      if (result instanceof Refusal) throw result;
      response.json(result);
    });

  app.get(
    "/sync",
    signedIn(context, async (session, request, response) => {
      const { since } = readInput(syncQuery, request.query);
      const { page, head } = await readChanges(context, session, since, request.get(HISTORY_HEADER));
      response.set(HISTORY_HEADER, pairOf(head)).json(page);
    }),
  );

  app.put(
    "/records/:type/:id",
    writeOne(({ body }) => ({ method: "PUT", record: body })),
  );

  app.delete(
    "/records/:type/:id",
    writeOne(({ query }) => ({ method: "DELETE", ...readInput(deleteQuery, query) })),
  );

  app.post(
    "/records/batch",
    signedIn(context, async (session, request, response) => {
      const results = await write(session, request, response, readInput(batchBody, request.body).ops);
      const reply: BatchReply = { results: results.map((each) => (each instanceof Refusal ? each.toBody() : each)) };
      response.json(reply);
    }),
  );
}
