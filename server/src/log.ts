import winston from "winston";
import { errorCode } from "./errors";

const logger = winston.createLogger({
  format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
  transports: [new winston.transports.Console({ stderrLevels: ["error"] })],
});

/** Logs an error's kind and place. Its message is left out, since it can quote a user's text or a credential. */
export function logFailure(during: string, error: unknown): void {
  const { name, message = "", stack = "" } = Object(error) as Partial<Error>;
  const frames = stack.replace(message, "").match(/(?<=^ {4}at ).*/gm);
  logger.error(`${during} failed`, { kind: name, code: errorCode(error), frames });
}
