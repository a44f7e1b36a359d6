import { HISTORY_HEADER, SERVER_TIME_HEADER } from "@tracker/core/sync/wire";
import compression from "compression";
import cors from "cors";
import express, { type Express } from "express";
import { answerErrors, answerNotFound } from "./middleware/answer-errors";
import { securityHeaders } from "./middleware/security-headers";
import { addAuthRoutes } from "./routes/auth";
import { addHealthRoute } from "./routes/health";
import { addLinkRoutes } from "./routes/links";
import { addRecordRoutes } from "./routes/records";
import { addWebApp } from "./routes/web-app";
import type { Context } from "./services/context";
import type { SendCode } from "./services/mail";
import type { Settings } from "./settings";

const API_PATHS = ["/auth", "/me", "/sync", "/records", "/links", "/health"];

export function createApp(context: Context, settings: Settings, sendCode: SendCode): Express {
  const app = express();
  app.set("trust proxy", settings.TRUST_PROXY).disable("etag").disable("x-powered-by");

  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, context.now()).setHeader("cache-control", "no-store");
    next();
  });
  app.use(securityHeaders);
  // Any origin may call, since a browser attaches no credentials by itself: there are no cookies.
  app.use(cors({ exposedHeaders: [HISTORY_HEADER, SERVER_TIME_HEADER, "retry-after"], maxAge: 7200 }));
  app.use(compression());

  addRecordRoutes(app, context);
  addAuthRoutes(app, context, sendCode, settings.SIGN_IN_LIMIT);
  addLinkRoutes(app, context, settings.AGGREGATOR_URL);
  addHealthRoute(app, context);
  app.use(API_PATHS, answerNotFound);
  if (settings.WEB_DIR) addWebApp(app, settings.WEB_DIR);

  app.use(answerNotFound, answerErrors);
  return app;
}
