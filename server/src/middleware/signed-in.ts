import { promisify } from "node:util";
import { MAX_BODY_BYTES } from "@tracker/core/sync/wire";
import express, { type Request, type RequestHandler, type Response } from "express";
import type { Context } from "../services/context";
import { notSignedIn, resumeSession, type Session } from "../services/sessions";

const readBody = promisify(express.json({ limit: MAX_BODY_BYTES }));

const bearerToken = (request: Request): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];

/** A route for signed-in users. The token is checked first, so that a stranger cannot make it parse a large body. */
export function signedIn(
  context: Context,
  handle: (session: Session, request: Request, response: Response) => Promise<void> | void,
): RequestHandler {
  return async (request, response) => {
    const token = bearerToken(request);
    if (!token) throw notSignedIn();
    const session = await resumeSession(context, token);
    await readBody(request, response);
    await handle(session, request, response);
  };
}
