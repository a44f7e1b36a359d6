import type { ErrorRequestHandler, RequestHandler } from "express";
import { Refusal } from "../errors";
import { logFailure } from "../log";
import { TooManyAttempts } from "../services/attempts";

/** What Express and its body parser throw at bad input. Their messages quote that input, so they are not passed on. */
function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const { status = 500, type, limit = 0 } = Object(error) as { status?: number; type?: string; limit?: number };
  if (type === "entity.too.large") return new Refusal(413, "body_too_large", `The body is over ${limit} bytes.`);
  if (type === "entity.parse.failed") return new Refusal(400, "malformed_json", "The body is not a JSON object.");
  if (status === 415) return new Refusal(415, "unsupported_encoding", "Send the body as JSON in UTF-8.");
  if (status >= 400 && status < 500) return new Refusal(status, "bad_request", "The request could not be read.");
  return undefined;
}

export const answerNotFound: RequestHandler = () => {
  throw new Refusal(404, "not_found", "There is nothing at this address.");
};

export const answerErrors: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const refusal = asRefusal(error);
  if (!refusal) logFailure(`${request.method} ${request.route?.path ?? "request"}`, error);
  if (response.headersSent) return void response.destroy();
  if (refusal instanceof TooManyAttempts) response.set("retry-after", String(refusal.retryAfterSeconds));
  const answer = refusal ?? new Refusal(500, "server_error", "Something went wrong on the server. Try again.");
  response.status(answer.status).json(answer.toBody());
};
