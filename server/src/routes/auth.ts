import { emailAddress, newPassword, signInCode } from "@tracker/core/records/credentials";
import express, { type IRouter } from "express";
import { z } from "zod";
import { readInput, Refusal } from "../errors";
import { logFailure } from "../log";
import { limitClients } from "../middleware/limit-clients";
import { signedIn } from "../middleware/signed-in";
import type { Context } from "../services/context";
import type { SendCode } from "../services/mail";
import { endSession } from "../services/sessions";
import { issueCode, signInWithCode, signInWithPassword } from "../services/sign-in";
import { deleteUser } from "../services/users";

const MAX_SIGN_IN_BYTES = 16 * 1024;

const codeBody = z.object({ email: emailAddress, language: z.enum(["en", "fr"]).catch("en") });
const verifyBody = z.object({ email: emailAddress, code: signInCode, password: newPassword.nullish() });
const loginBody = z.object({ email: emailAddress, password: z.string("is_required").min(1, "is_required") });

export function addAuthRoutes(app: IRouter, context: Context, sendCode: SendCode, clientLimit: number): void {
  const guards = [limitClients(context, clientLimit), express.json({ limit: MAX_SIGN_IN_BYTES })];

  app.post("/auth/code", ...guards, async (request, response) => {
    const { email, language } = readInput(codeBody, request.body);
    const code = await issueCode(context, email);
    try {
      await sendCode(email, code, language);
    } catch (error) {
      logFailure("Sending a sign-in code", error);
      throw new Refusal(502, "mail_failed", "The code could not be sent. Try again.");
    }
    response.status(204).end();
  });

  app.post("/auth/verify", ...guards, async (request, response) => {
    response.json(await signInWithCode(context, readInput(verifyBody, request.body)));
  });

  app.post("/auth/login", ...guards, async (request, response) => {
    const { email, password } = readInput(loginBody, request.body);
    response.json(await signInWithPassword(context, email, password));
  });

  app.post(
    "/auth/logout",
    signedIn(context, async (session, _request, response) => {
      await endSession(context, session);
      response.status(204).end();
    }),
  );

  app.delete(
    "/me/data",
    signedIn(context, async ({ userId }, _request, response) => {
      await deleteUser(context, userId);
      response.status(204).end();
    }),
  );
}
