import type { RequestHandler } from "express";
import { rateLimit, type AugmentedRequest } from "express-rate-limit";
import { countAttempt, forgetAttempts, refundAttempt, SIGN_IN_WINDOW, TooManyAttempts } from "../services/attempts";
import type { Context } from "../services/context";

/** Limits sign-in calls by network address. The counts are in the database, which every process shares. */
export function limitClients(context: Context, limit: number): RequestHandler {
  const subject = (client: string) => context.keyring.blind("client", client);
  return rateLimit({
    limit,
    windowMs: SIGN_IN_WINDOW,
    legacyHeaders: false,
    // Its checks would log a stack whenever a client sent a forwarding header that TRUST_PROXY says to ignore.
    validate: false,
    store: {
      async increment(client) {
        const { count, expiresAt } = await countAttempt(context, subject(client), SIGN_IN_WINDOW);
        return { totalHits: count, resetTime: new Date(expiresAt) };
      },
      decrement: (client) => refundAttempt(context, subject(client)),
      resetKey: (client) => forgetAttempts(context, [subject(client)]),
    },
    handler(request, _response, next) {
      const resetTime = (request as AugmentedRequest).rateLimit?.resetTime;
      next(new TooManyAttempts(resetTime ? resetTime.getTime() - context.now() : SIGN_IN_WINDOW));
    },
  });
}
