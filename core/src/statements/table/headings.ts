import { foldText } from "../../text/fold";
import { readWrittenAmount } from "../written-amount";
import type { ColumnRole, Columns } from "./columns";

/** English and French headings, in lower case with nothing but letters and digits. */
const SPELLINGS = {
  date: /^date(?:[ymdaj]{6,8})?$|^datetime$|^dateetheure$/,
  transactionDate:
    /^(?:trans(?:action)?|txn|purchase|activity)date$|^date(?:of|del?a?|d)?(?:transaction|operation|achat)$/,
  transferDate: /^transferdate$|^datedu(?:virement|transfert)$/,
  processedDate: /^dateprocessed$|^datedetraitement$/,
  postedDate:
    /^(?:post(?:ed|ing)?|effective|value|booking|settlement)date$|^(?:date)?posted$|^date(?:del?|d)?(?:inscription|comptabilisation|report|valeur|publication)/,
  description:
    /^(?:transaction)?desc(?:ription)?$|^descriptiondel(?:atransaction|operation)$|^libelle$|^narrative$|^particulars$/,
  description1: /^description1$/,
  description2: /^description2$/,
  subDescription: /^(?:sub|sous)description$/,
  details: /^(?:transaction)?details?(?:del(?:atransaction|operation))?$/,
  merchant: /^(?:merchant|payee|vendor)(?:name)?$|^(?:nomdu)?(?:marchand|commercant|beneficiaire|fournisseur)$/,
  name: /^(?:name|nom)$/,
  memo: /^(?:memo|notes?)$/,
  transaction: /^(?:transaction|operation)$/,
  type: /^(?:transaction|activity)?type$|^type(?:of|del?a?|d)(?:transaction|operation|activite)$/,
  side: /^(?:debit(?:or|ou)?credit|credit(?:or|ou)?debit|drcr|crdr|dc|direction|inout|sens)(?:indicator)?$/,
  status: /^(?:transaction|activity)?status$|^(?:etat|statut)(?:del(?:atransaction|operation|activite))?$/,
  amount: /^(?:transaction|net)?amount$|^amt$|^value$|^montant(?:del(?:atransaction|operation))?$/,
  cad: /^(?:amount|montant)?(?:en|in)?(?:cad?|cdn)$/,
  usd: /^(?:amount|montant|debits?|credits?|withdrawals?|deposits?)?(?:en|in)?(?:usd?|eur|gbp)$/,
  transfer: /^transfer$/,
  out: /^(?:debit|withdrawal|retrait|charge|expense|depense|sortie|outflow)s?(?:amount)?(?:cad)?$|^(?:funds|money|paid|amount)?out$|^spent$|^(?:montant(?:du)?|amount)(?:debite?|retrait)$|^sortiesdefonds$/,
  in: /^(?:credit|deposit|depot|income|revenu|entree|inflow)s?(?:amount)?(?:cad)?$|^(?:funds|money|paid|amount)?in$|^received$|^(?:montant(?:du)?|amount)(?:credite?|depot)$|^entreesdefonds$/,
  payment: /^(?:payment|paiement)s?(?:amount)?$/,
  balance: /^(?:running|account)?balance(?:cad)?$|^solde(?:cad)?$/,
  currency: /^currency(?:code)?$|^devise$|^monnaie$/,
  accountType: /^accounttype$|^typedecompte$/,
  accountNumber: /^account(?:number|no|name)?$|^(?:n(?:umer)?o?d[eu])?compte$/,
  card: /^(?:credit)?card(?:number|no)?$|^(?:n(?:umer)?o?de(?:la)?)?carte(?:decredit)?$/,
  bankCard: /^firstbankcard$|^macartebancaire$/,
  item: /^(?:item|article)(?:no?)?$/,
  category: /^categor(?:y|ie)$/,
  cardholder: /^cardholdername$|^nomdutitulaire/,
  nameOnCard: /^nameoncard$|^nomsurlacarte$/,
};

export type Heading = keyof typeof SPELLINGS;

/** The headings that serve each role, best first. */
export type HeadingsByRole = Partial<Record<ColumnRole, readonly Heading[]>>;

const USUAL_ROLES: Required<HeadingsByRole> = {
  date: ["transactionDate", "date", "transferDate", "postedDate", "processedDate"],
  description: ["merchant", "name", "description", "description1", "details", "description2", "subDescription"],
  fallback: ["memo", "transaction", "type", "category"],
  amount: ["cad", "amount", "transfer"],
  out: ["out"],
  in: ["in"],
  foreignAmount: ["usd"],
  currency: ["currency"],
  status: ["status"],
  side: ["side", "type", "transaction"],
  account: ["accountType", "accountNumber"],
  card: ["card"],
};

const HEADINGS = Object.keys(SPELLINGS) as Heading[];
const LONGEST_HEADING = 60;

export function headingOf(cell: string): Heading | undefined {
  if (cell.length > LONGEST_HEADING) return undefined;
  const squashed = foldText(cell).replace(/[^a-z0-9]/g, "");
  return HEADINGS.find((heading) => SPELLINGS[heading].test(squashed));
}

export function namedColumns(headings: readonly (Heading | undefined)[], exceptions: HeadingsByRole = {}): Columns {
  const columns: Columns = {};
  for (const [role, wanted] of Object.entries({ ...USUAL_ROLES, ...exceptions })) {
    const positions = wanted.map((heading) => headings.indexOf(heading)).filter((position) => position >= 0);
    if (positions.length > 0) columns[role as ColumnRole] = positions;
  }
  // Payments go out of an account that takes deposits, and into a card that takes charges.
  const payment = headings.indexOf("payment");
  if (payment >= 0 && !columns.amount) columns[columns.out ? "in" : "out"] ??= [payment];
  // Beside the account's own amount, another currency is that of the purchase.
  if (headings.includes("cad")) delete columns.currency;
  if (headings.includes("amount")) delete columns.foreignAmount;
  // A pair says which way the money went, which a lone amount beside it may not.
  if (columns.out && columns.in) delete columns.amount;
  if (columns.amount) return { ...columns, amount: columns.amount.slice(0, 1), out: undefined, in: undefined };
  return columns;
}

const hasMoney = (columns: Columns): boolean =>
  Boolean(columns.amount ?? columns.out ?? columns.in ?? columns.foreignAmount);

export function isHeader(cells: readonly string[]): boolean {
  if (cells.some((cell) => readWrittenAmount(cell))) return false;
  const columns = namedColumns(cells.map(headingOf));
  return Boolean(columns.date) && hasMoney(columns);
}
