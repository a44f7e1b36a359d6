import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { openStatement } from "@tracker/core/statements/read-statement";
import { TODAY } from "../support/records";

const FIXTURES = join(__dirname, "fixtures");

export const SAMPLES = readdirSync(FIXTURES).filter((name) => /\.(csv|ofx|qfx|qbo)$/.test(name));

export const fixture = (name) => readFileSync(join(FIXTURES, name));

export const expectedOf = (name) => JSON.parse(fixture(name.replace(/\.\w+$/, ".expected.json")).toString());

export const read = (content, choices = {}) => openStatement(Buffer.from(content))(TODAY, choices);

/** Each row as `date description cents`, with money out negative. */
export const brief = ({ rows }) =>
  rows.map((row) => `${row.date} ${row.description} ${row.direction === "income" ? "" : "-"}${row.amountCents}`);
