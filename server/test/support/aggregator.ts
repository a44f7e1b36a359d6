import { randomUUID } from "node:crypto";
import { once } from "node:events";
import express from "express";
import { afterThisTest } from "./clean-up";

export const SECRET = "s3cret/of:the@bank";

export const bankRow = (id, day, amount, description = "COFFEE", fields = {}) => ({
  id,
  posted: Date.parse(`${day}T12:00:00Z`) / 1000,
  amount,
  description,
  ...fields,
});

export const bankAccount = (id, name, transactions = [], fields = {}) => ({
  id,
  name,
  conn_id: "CON-1",
  currency: "CAD",
  balance: "100.23",
  "balance-date": 978366153,
  transactions,
  ...fields,
});

/** A SimpleFIN server, version 2, written from the protocol's document. Tests change its fields between calls. */
export async function startAggregator() {
  const app = express();
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  afterThisTest(() => {
    server.closeAllConnections();
    return once(server.close(), "close");
  });
  const host = `127.0.0.1:${(server.address() as any).port}`;
  const unclaimed = new Set();
  const bank = {
    url: `http://${host}/simplefin`,
    accessUrl: `http://reader:${encodeURIComponent(SECRET)}@${host}/simplefin`,
    accounts: [],
    errlist: [],
    /** Answers every call for accounts in place of the protocol. */
    fault: null,
    paths: [],
    windows: [],
    newToken() {
      const claim = randomUUID();
      unclaimed.add(claim);
      return btoa(`${bank.url}/claim/${claim}`);
    },
  };

  app.use((request, _response, next) => (bank.paths.push(request.path), next()));
  app.post("/simplefin/claim/:token", (request, response) =>
    unclaimed.delete(request.params.token) ? response.send(`${bank.accessUrl}\n`) : response.sendStatus(403),
  );
  app.get("/simplefin/accounts", (request, response) => {
    const [start, end] = [Number(request.query["start-date"]), Number(request.query["end-date"])];
    bank.windows.push({ start, end });
    if (bank.fault) return bank.fault(response);
    if (request.get("authorization") !== `Basic ${btoa(`reader:${SECRET}`)}`) return response.sendStatus(403);
    if (request.query.version !== "2") return response.json({ errors: [], accounts: [] });
    const inWindow = ({ posted, pending }) => pending || (start <= posted && posted < end);
    response.json({
      errlist: bank.errlist,
      connections: [...new Set(bank.accounts.map(({ conn_id }) => conn_id))].map((conn_id) => ({
        conn_id,
        name: "Maple Bank - business login",
        org_id: "INST-1",
        org_name: "Maple Bank",
        sfin_url: bank.url,
      })),
      accounts: bank.accounts.map((account) => ({ ...account, transactions: account.transactions.filter(inWindow) })),
    });
  });
  return bank;
}
