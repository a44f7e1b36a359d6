import { parseSync } from "ofx-js";
import { z } from "zod";
import { describeAccount, type Entry, isForeignCurrency, unreadable } from "./accept-row";
import { joinTexts } from "../banks/bank-text";
import { type SkippedRow, type StatementAccount, StatementRefusal } from "./statement";
import { readWrittenAmount } from "./written-amount";
import { readWrittenDate } from "./written-date";

const text = z.string().catch("");
const accountFields = z.object({ ACCTID: text, ACCTTYPE: text }).optional().catch(undefined);
const headFields = z.object({ CURDEF: text, BANKACCTFROM: accountFields, CCACCTFROM: accountFields });
const rowFields = z.object({
  DTPOSTED: text,
  TRNAMT: text,
  FITID: text,
  NAME: text,
  MEMO: text,
  PAYEE: z.object({ NAME: text }).optional().catch(undefined),
  CURRENCY: z.object({ CURSYM: text }).optional().catch(undefined),
});

const BLOCK = /<((?:CC)?STMTRS|STMTTRNP?)>([^]*?)(?=<\/?(?:(?:CC)?STMTRS|STMTTRNP?|BANKTRANLISTP?|OFX)>)/gi;
const ELEMENT = /<(\/?)([\w.]+)>((?:[^<]|<(?!\/?[\w.]+\/?>))*)/g;
const USED_GROUP = /^(?:BANKACCTFROM|CCACCTFROM|PAYEE|CURRENCY|ORIGCURRENCY)$/;
const ENTITIES: Record<string, string> = { apos: "'", quot: '"', nbsp: " " };

/** Banks leave fields empty, unclosed or with a bare `<`, and ofx-js throws on each. This makes them well formed. */
function wellFormed(block: string): string {
  let xml = "";
  for (const [, slash, tag = "", content = ""] of block
    .replace(/<!\[CDATA\[|\]\]>|<!--[^<>]*-->/g, "")
    .matchAll(ELEMENT)) {
    const [name, value] = [tag.toUpperCase(), content.trim()];
    if (USED_GROUP.test(name)) xml += `<${slash}${name}>`;
    else if (!slash && value && name.length <= 12) xml += `<${name}>${value.replaceAll("<", "&lt;")}</${name}>`;
  }
  return xml;
}

/** One block at a time: ofx-js copies the rest of its input at every tag, and a bad row should not sink the file. */
function parseBlock<Fields>(block: string, fields: z.ZodType<Fields>): Fields | undefined {
  try {
    return fields.parse(parseSync(`<OFX>${wellFormed(block)}</OFX>`).OFX);
  } catch {
    return undefined;
  }
}

function decodeEntities(value: string): string {
  return value.replace(/&(?:#(\d{1,5}|x[\da-f]{1,4})|(apos|quot|nbsp));/gi, (entity, code?: string, name = "") =>
    code ? String.fromCodePoint(Number(`0${code}`)) : (ENTITIES[name] ?? entity),
  );
}

function readRow(block: string, line: number, account: StatementAccount, currency: string): Entry | SkippedRow {
  const row = parseBlock(block, rowFields);
  if (!row) return unreadable(line, "bad_row");
  if (isForeignCurrency(row.CURRENCY?.CURSYM || currency)) return { line, reason: "foreign-currency" };
  const date = readWrittenDate(/^\d{8}/.exec(row.DTPOSTED)?.[0] ?? row.DTPOSTED).ymd;
  if (!date) return unreadable(line, "bad_date", row.DTPOSTED);
  const amount = readWrittenAmount(row.TRNAMT, row.TRNAMT.includes(".") ? "." : ",");
  if (!amount) return unreadable(line, row.TRNAMT ? "bad_amount" : "no_amount", row.TRNAMT);
  const description = decodeEntities(joinTexts([row.NAME || row.PAYEE?.NAME || "", row.MEMO]));
  return { line, account, date, description, amount, bankId: row.FITID };
}

export const isOfx = (content: string): boolean => /<OFX[\s>]|^\s*OFXHEADER/i.test(content.slice(0, 4_000));

/** OFX, QFX and QBO, as SGML or XML. */
export function readOfxEntries(content: string): (Entry | SkippedRow)[] {
  if (!/<\/OFX>/i.test(content)) throw new StatementRefusal("cut_short");
  const entries: (Entry | SkippedRow)[] = [];
  let [account, currency] = [describeAccount("", "chequing"), ""];
  let [line, lineEnd] = [1, content.indexOf("\n")];
  for (const { 1: tag = "", 2: block = "", index } of content.matchAll(BLOCK)) {
    for (; lineEnd !== -1 && lineEnd < index; line++) lineEnd = content.indexOf("\n", lineEnd + 1);
    if (/TRNP$/i.test(tag)) entries.push({ line, reason: "pending" });
    else if (/TRN$/i.test(tag)) entries.push(readRow(block, line, account, currency));
    else {
      const head = parseBlock(block, headFields);
      if (!head) throw new StatementRefusal("not_a_statement");
      const { ACCTID = "", ACCTTYPE = "" } = head.BANKACCTFROM ?? head.CCACCTFROM ?? {};
      account = describeAccount(`${ACCTTYPE} ${ACCTID}`.trim(), head.CCACCTFROM ? "credit" : "chequing");
      currency = head.CURDEF;
    }
  }
  return entries;
}
