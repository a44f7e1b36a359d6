import type { Day } from "@tracker/core/calendar/day";
import { recordId } from "@tracker/core/records/fields";
import { checkRecord, describeProblems, isRecordType, RECORD_TYPES } from "@tracker/core/records/record-types";
import type { RecordType } from "@tracker/core/records/record-types";
import { isDeleted, type Version } from "@tracker/core/sync/version";
import { z } from "zod";
import { readInput, Refusal } from "../errors";

const MAX_RECORD_BYTES = 64 * 1024;
const MAX_RECORD_DEPTH = 16;
const MAX_LIFE = 1_000_000_000;

/** A checked operation. A deletion without a `life` deletes whichever life is current. */
export type Proposal = Pick<Version, "type" | "id" | "withdrawn" | "data"> & { life: number | undefined };

const life = z.int("is_not_a_whole_number").min(0, "must_not_be_negative").max(MAX_LIFE, "is_too_large");
const withdrawn = z.boolean("must_be_true_or_false").optional();
const target = { type: z.string("is_required"), id: recordId };

const operationSchema = z.discriminatedUnion(
  "method",
  [
    z.object({
      method: z.literal("PUT"),
      ...target,
      record: z.looseObject({ life: life.default(0), withdrawn }, "must_be_a_json_object"),
    }),
    z.object({
      method: z.literal("DELETE"),
      ...target,
      life: life.refine((value) => isDeleted({ life: value }), "must_be_odd").optional(),
      withdrawn,
    }),
  ],
  "must_be_PUT_or_DELETE",
);

function nestsDeeperThan(value: unknown, depth: number): boolean {
  if (typeof value !== "object" || value === null) return false;
  return depth === 0 || Object.values(value).some((inner) => nestsDeeperThan(inner, depth - 1));
}

function checkContents(type: RecordType, id: string, fields: Record<string, unknown>, today: Day): Version["data"] {
  // Unknown fields are kept, so the schema alone does not bound a record's size.
  if (nestsDeeperThan(fields, MAX_RECORD_DEPTH) || Buffer.byteLength(JSON.stringify(fields)) > MAX_RECORD_BYTES) {
    const limits = `${MAX_RECORD_BYTES / 1024} KiB and ${MAX_RECORD_DEPTH} levels`;
    throw new Refusal(413, "record_too_large", `A record holds at most ${limits}.`);
  }
  if ((fields.id ?? id) !== id) throw new Refusal(400, "invalid_record", "id: differs from the id in the path");
  const checked = checkRecord(type, { ...fields, id }, today);
  if (!checked.ok) throw new Refusal(400, "invalid_record", describeProblems(checked.problems));
  return checked.record;
}

function toProposal(input: unknown, today: Day): Proposal {
  const operation = readInput(operationSchema, input);
  const { type, id } = operation;
  if (!isRecordType(type)) throw new Refusal(400, "unknown_type", `type: must be one of ${RECORD_TYPES.join(", ")}`);
  if (operation.method === "DELETE") {
    return { type, id, life: operation.life, withdrawn: operation.withdrawn, data: null };
  }
  const { life, withdrawn, ...fields } = operation.record;
  return { type, id, life, withdrawn, data: checkContents(type, id, fields, today) };
}

/** Returns the refusal in place of throwing it, since the rest of a batch is still written. */
export function readOperation(input: unknown, today: Day): Proposal | Refusal {
  try {
    return toProposal(input, today);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
