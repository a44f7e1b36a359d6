import { withColumn } from "@tracker/core/statements/choices";
import { MAX_STATEMENT_BYTES } from "@tracker/core/statements/statement";
import { brief, fixture, read } from "./support";

const lines = (...rows) => rows.join("\n");
const HEADER = "Date,Description,Amount";

describe("dates", () => {
  const doubtful = lines(HEADER, "03/04/2026,Paper,-5.00", "03/05/2026,Ink,-6.00");

  test("an unknown layout's doubtful dates are asked about, and follow the answer", () => {
    expect(read(doubtful)).toMatchObject({ question: "dateOrder", doubtfulDate: { line: 2, value: "03/04/2026" } });
    const answered = read(doubtful, { dateOrder: "dmy" });
    expect(answered.question).toBeUndefined();
    expect(brief(answered)).toEqual(["2026-04-03 Paper -500", "2026-05-03 Ink -600"]);
  });

  test("one date that can be read only one way settles the file, over a remembered choice too", () => {
    const statement = read(lines(doubtful, "25/05/2026,Toner,-7.00"), { dateOrder: "mdy" });
    expect(statement.question).toBeUndefined();
    expect(statement.rows.map(({ date }) => date)).toEqual(["2026-04-03", "2026-05-03", "2026-05-25"]);
  });

  test("dates in both orders are asked about", () => {
    expect(read(lines(HEADER, "25/05/2026,A,-1", "05/26/2026,B,-2")).question).toBe("dateOrder");
  });

  test("a known bank's file that was rewritten day first is not taken at its word", () => {
    const rewritten = fixture("td-chequing.csv")
      .toString()
      .replace(/^(\d\d)\/(\d\d)/gm, "$2/$1");
    expect(read(rewritten).question).toBe("dateOrder");
  });

  test.each([
    ["lie closer together", ["01/04/2026", "02/04/2026"]],
    ["are in order", ["10/01/2026", "09/03/2026", "11/06/2026"]],
    ["are not in the future", ["05/01/2027"]],
  ])("a known bank's dates are asked about if day first they %s", (_why, dates) => {
    const file = (written) => lines(...written.map((date, at) => `${date},SHOP ${at},1.00,,${9 - at}.00`));
    expect(read(file(dates)).question).toBe("dateOrder");
  });

  test("a known bank's few early days are month first", () => {
    const statement = read(lines("04/01/2026,STAPLES,5.00,,95.00", "04/02/2026,ESSO,5.00,,90.00"));
    expect([statement.question, statement.rows[1].date]).toEqual([undefined, "2026-04-02"]);
  });

  test("a spreadsheet's counts of days are read under a heading, and named as the cause without one", () => {
    const rows = ["46113,STAPLES,-46.33", "46114,ESSO,-12.00"];
    expect(brief(read(lines(HEADER, ...rows)))).toEqual(["2026-04-01 STAPLES -4633", "2026-04-02 ESSO -1200"]);
    expect(() => read(lines(...rows))).toThrow("dates_as_numbers");
  });

  test("a known bank's monthly interest is month first", () => {
    const statement = read(
      lines("01/01/2026,INTEREST,,1.00,1.00", "02/01/2026,INTEREST,,1.00,2.00", "03/01/2026,INTEREST,,1.00,3.00"),
    );
    expect([statement.question, statement.rows[2].date]).toEqual([undefined, "2026-03-01"]);
  });

  test("dates that a day-first spreadsheet half rewrote are refused", () => {
    const file = lines("2026-02-03,STAPLES,5.00,,95.00", "03/24/2026,ESSO,5.00,,90.00");
    expect(() => read(file)).toThrow("dates_rewritten");
  });
});

describe("signs in an unknown layout", () => {
  const directions = (...rows) => {
    const { question, rows: found } = read(lines(...rows));
    return question ?? found.map(({ direction }) => direction).join(" ");
  };

  test.each([
    ["negative is out", [HEADER, "2026-01-05,Paper,-5", "2026-01-06,Northwind,900"], "expense income"],
    ["a card's payment", [HEADER, "2026-01-05,Paper,5", "2026-01-06,PAYMENT - THANK YOU,-90"], "expense income"],
    [
      "payments and deposits",
      ["Date,Payee,Payment,Deposit", "2026-01-05,Paper,5,", "2026-01-06,Northwind,,9"],
      "expense income",
    ],
    [
      "charges and payments",
      ["Date,Payee,Payments,Charges", "2026-01-05,Paper,,5", "2026-01-06,Bank,9,"],
      "expense income",
    ],
    ["mostly positive", [HEADER, "2026-01-05,Paper,5", "2026-01-06,Ink,9", "2026-01-07,Ink,-9"], "signs"],
    ["nothing tells", [HEADER, "2026-01-05,Paper,5", "2026-01-06,Ink,9"], "signs"],
    [
      "unsigned both ways",
      [HEADER, "2026-01-05,Deposit,5", "2026-01-06,Monthly fee,9", "2026-01-07,Purchase,9"],
      "signs",
    ],
    [
      "a type column",
      ["Date,Payee,Type,Amount", "2026-01-05,Paper,Debit,5", "2026-01-06,Northwind,Credit,9"],
      "expense income",
    ],
    ["CR on credits", [HEADER, "2026-01-05,Paper,5.00", "2026-01-06,Northwind,9.00 CR"], "expense income"],
    [
      "deposits first",
      ["Date,Libellé,Dépôt,Retrait", "2026-01-05,Papier,,5", "2026-01-06,Boréal,9,"],
      "expense income",
    ],
    [
      "negative debits",
      ["Date,Payee,Debit,Credit", "2026-01-05,Paper,-5,", "2026-01-06,Northwind,,9"],
      "expense income",
    ],
    [
      "a reversed debit",
      ["Date,Payee,Debit,Credit", "2026-01-05,Paper,5,", "2026-01-06,Ink,6,", "2026-01-07,Ink,-6,"],
      "expense expense income",
    ],
    [
      "no header, a balance first",
      ["Paper,95.00,-5.00,2026-01-05", "Northwind,104.00,9.00,2026-01-06", "Ink,100.00,-4.00,2026-01-07"],
      "expense income expense",
    ],
    [
      "headings of one's own",
      ["When,Who,How much", "2026-01-05,Paper,-5.00", "2026-01-06,Northwind,9.00"],
      "expense income",
    ],
  ])("%s", (_, rows, expected) => expect(directions(...rows)).toBe(expected));

  test("a card's file whose signs were turned round is asked about", () => {
    const turned = fixture("amex-basic.csv")
      .toString()
      .replace(/,(-?)([\d.]+)$/gm, (_, minus, digits) => `,${minus ? "" : "-"}${digits}`);
    expect(read(turned).question).toBe("signs");
  });
});

test("the user can swap the signs and reassign a column", () => {
  const file = lines("Date,Description,Memo,Amount,Tax", "2026-01-05,POS,Paper,-5.00,-0.65");
  const choices = withColumn(withColumn({}, "description", 2), "amount", 4);
  expect(brief(read(file, choices))).toEqual(["2026-01-05 Paper -65"]);
  expect(brief(read(file, { ...choices, outIsPositive: true }))).toEqual(["2026-01-05 Paper 65"]);
  expect(brief(read(fixture("ofx-card-xml.ofx"), { outIsPositive: true }))[0]).toBe("2026-07-01 CRÊPERIE DU QUAI 3673");
});

test("every row that is left out is accounted for by its line", () => {
  const { rows, skipped } = read(
    lines(
      "Date,Description,Amount,Currency,Status",
      '2026-01-05,"Two\nlines",-5.00,CAD,Posted',
      "2026-01-05,Hosting,-5.00,USD,Posted",
      "2026-01-05,Bus,-5.00,CAD,Pending",
      "2026-01-05,Taxi,-5.00,CAD,Declined",
      "2026-01-05,Free,0.00,CAD,Posted",
      "2099-01-05,Rent,-5.00,CAD,Posted",
      "2026-01-05,Opening balance,900.00,CAD,Posted",
      "",
      "2026-02-30,Ink,-5.00,CAD,Posted",
      "2026-01-05,Ink,five,CAD,Posted",
      "2026-01-05,Ink,,CAD,Posted",
      "2026-01-05,Desk,-1,234.56,CAD,Posted",
      "2026-01-05,Tower,-10000000.01,CAD,Posted",
      "a line of nonsense",
      "2026-02-31,TOTAL GAS STATION,-5.00,CAD,Posted",
      "1989-12-31,Ink,-5.00,CAD,Posted",
    ),
  );
  expect(rows.map(({ description }) => description)).toEqual(["Two lines"]);
  expect(skipped.map((row) => `${row.line} ${row.problem ?? row.reason}`)).toEqual([
    "4 foreign-currency",
    "5 pending",
    "6 declined",
    "7 zero-amount",
    "8 future-date",
    "9 balance",
    "11 bad_date",
    "12 bad_amount",
    "13 no_amount",
    "14 extra_columns",
    "15 too_large",
    "16 bad_date",
    "17 bad_date",
    "18 too_old",
  ]);
});

test("a long description is shortened, and an empty one still makes a row", () => {
  const { rows } = read(lines(HEADER, `2026-01-05,${"🧾".repeat(100)},-5`, "2026-01-06,,-6"));
  expect(rows.map(({ description }) => description)).toEqual([`${"🧾".repeat(59)}…`, "—"]);
});

test("a file's accounts are told apart, and two cards on one account are not", () => {
  const accountsOf = (file) =>
    [...new Set(read(file).rows.map(({ account }) => account))].map(({ mask, type }) => `${type} ${mask}`);
  expect(accountsOf(fixture("rbc-french.csv"))).toEqual(["chequing 0001", "credit 1111"]);
  expect(accountsOf(fixture("desjardins-several-accounts.csv"))).toHaveLength(2);
  expect(
    accountsOf(lines("2026-08-03,STM,3.75,,4500********4444", "2026-08-04,ESSO,9.00,,4500********5555")),
  ).toHaveLength(1);
  const keyOf = (name) => read(fixture(name)).rows[0].account.key;
  expect(keyOf("desjardins-history.csv")).toBe(keyOf("desjardins-chequing.csv"));
});

test("a bank is known by its columns, whatever its merchants are called", () => {
  expect(read(lines("03/04/2026,7-11,5.00,,95.00", "03/05/2026,A&W,4.00,,91.00")).institution).toBe("TD");
});

test("a column of dozens of accounts does not split a file", () => {
  const rows = Array.from({ length: 30 }, (_, index) => `2026-01-05,Paper,-5,${8000 + index}`);
  expect(new Set(read(lines(`${HEADER},Account`, ...rows)).rows.map(({ account }) => account)).size).toBe(1);
});

describe("OFX", () => {
  const row = (fields) => `<STMTTRN>\n<DTPOSTED>20260105230000[-8:PST]<TRNAMT>-5.00${fields}\n</STMTTRN>\n`;
  const statement = (number, rows) =>
    `<STMTRS><CURDEF>CAD<BANKACCTFROM><ACCTID>${number}<ACCTTYPE>SAVINGS</BANKACCTFROM><BANKTRANLIST>\n${rows}</BANKTRANLIST></STMTRS>`;
  const ofx = (...statements) => `<OFX>${statements.join("")}</OFX>`;

  test.each([
    ["<NAME>Paper<MEMO>", "Paper"],
    ["<NAME><MEMO>Paper", "Paper"],
    ["<NAME>Paper</NAME><MEMO/>", "Paper"],
    ["<NAME>Purchase<MEMO>Paper", "Purchase Paper"],
    ["<NAME>NORTHWI<MEMO>NORTHWIND", "NORTHWIND"],
    ["<name>A & W <3", "A & W <3"],
    ["<NAME>L&apos;&#201;t&#xe9;", "L'Été"],
    ["<PAYEE><NAME>Paper<CITY>Ottawa</PAYEE>", "Paper"],
    ["<NAME>Hosting<ORIGCURRENCY><CURRATE>1.4<CURSYM>USD</ORIGCURRENCY>", "Hosting"],
  ])("%s", (fields, description) =>
    expect(brief(read(ofx(statement(1234, row(fields)))))).toEqual([`2026-01-05 ${description} -500`]),
  );

  test("several accounts, a foreign row and a damaged one", () => {
    const foreign = row("<CURRENCY><CURRATE>1.4<CURSYM>USD</CURRENCY>");
    const { rows, skipped } = read(
      ofx(statement(1234, row("") + foreign), statement(5678, row("").replace("-5.00", "x") + row(""))),
    );
    expect(rows.map(({ account }) => `${account.type} ${account.mask}`)).toEqual(["savings 1234", "savings 5678"]);
    expect(skipped).toMatchObject([{ reason: "foreign-currency" }, { line: 9, problem: "bad_amount" }]);
  });
});

test.each([
  ["pdf", "%PDF-1.7\n"],
  ["workbook", "PK\x03\x04 sheet"],
  ["workbook", Buffer.from("d0cf11e0a1b11ae1", "hex")],
  ["picture", Buffer.from("89504e470d0a1a0a", "hex")],
  ["empty", ""],
  ["empty", " \r\n"],
  ["over_20_mb", Buffer.alloc(MAX_STATEMENT_BYTES + 1)],
  ["not_a_statement", "Dear client,\nthank you."],
  ["no_transactions", HEADER],
  ["cut_short", fixture("ofx-card-xml.ofx").subarray(0, 1_000)],
  ["unclosed_quote", lines(HEADER, '2026-01-05,"Paper,-5', "2026-01-06,Ink,-6")],
  ["two_layouts", lines(HEADER, "2026-01-05,Paper,-5", "Date,Amount,Description", "2026-01-06,-6,Ink")],
])("a file is refused as %s", (problem, content) => expect(() => read(content)).toThrow(problem));
