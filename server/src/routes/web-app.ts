import { existsSync } from "node:fs";
import { basename, join } from "node:path";
import express, { type IRouter, type Response } from "express";
import { SetupProblem } from "../errors";

/** Expo puts a hash of the contents in the name of every bundle, font and image. */
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

function setCaching(response: Response, path: string): void {
  response.set("cache-control", HASHED_NAME.test(basename(path)) ? "public, max-age=31536000, immutable" : "no-cache");
}

export function addWebApp(app: IRouter, root: string): void {
  if (!existsSync(join(root, "index.html"))) throw new SetupProblem(`WEB_DIR holds no index.html: ${root}`);
  // Expo exports assets under the paths that they came from, dot-folders included.
  app.use(express.static(root, { dotfiles: "allow", redirect: false, setHeaders: setCaching }));
  app.get("/{*screen}", (request, response, next) => {
    // Only a navigation gets the page. A missing script or font must fail as one.
    if (!request.get("accept")?.includes("text/html")) return next();
    setCaching(response, "index.html");
    response.sendFile("index.html", { root });
  });
}
