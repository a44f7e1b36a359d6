import type { BankMessages } from "@tracker/core/banks/link-wire";
import { describeProblems } from "@tracker/core/records/record-types";
import type { ApiErrorBody } from "@tracker/core/sync/wire";
import type { z } from "zod";

/** An answer other than success, whose message is safe to send to the client. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: BankMessages;

  constructor(status: number, code: string, message: string, details: BankMessages = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toBody(): ApiErrorBody {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

/** Something that the operator has to fix, told in one line and without a stack. */
export class SetupProblem extends Error {}

/** Reads a body or a query by its schema, or refuses it with a 400 that names the field. */
export function readInput<S extends z.ZodType>(schema: S, input: unknown): z.infer<S> {
  const parsed = schema.safeParse(input ?? {});
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => ({
    field: path.join(".") || "body",
    problem: message,
  }));
  throw new Refusal(400, "invalid_input", describeProblems(problems));
}

export function errorCode(error: unknown): string | undefined {
  return typeof error === "object" && error !== null && "code" in error ? String(error.code) : undefined;
}
