import { bankAccount, bankRow } from "./support/aggregator";
import { describeOnBoth } from "./support/databases";
import { withAggregator } from "./support/linked-bank";

const chequingRows = (prefix, shop = "SHOP") => [
  bankRow(`${prefix}0`, "2026-05-01", "-50.00", shop),
  bankRow(`${prefix}1`, "2027-03-02", "-2.71", shop),
  bankRow(`${prefix}2`, "2027-03-02", "-2.71", shop),
  bankRow(`${prefix}3`, "2027-03-09", "900.00", shop),
];
const cardRows = (prefix) => ["03", "05", "08"].map((day) => bankRow(prefix + day, `2027-03-${day}`, `-1${day}.00`));
const idsOf = ({ accounts }) => accounts.map(({ externalId }) => externalId);

describeOnBoth("Relinking through SimpleFIN", (newDatabase) => {
  async function linked(
    accounts = [bankAccount("A", "Chequing", chequingRows("a")), bankAccount("B", "Visa", cardRows("b"))],
  ) {
    const user = await withAggregator(await newDatabase(), accounts);
    const first = await user.link();
    await user.sync(first.linkId);
    const before = user.lines();
    user.passDays(3);
    const ways = {
      relinked: () => user.link(first.linkId),
      "linked a second time": () => user.link(),
      "removed and linked again": async () => (
        await user.owner.delete(`/links/${first.linkId}`).expect(204),
        user.link()
      ),
    };
    return { ...user, first, before, ways };
  }

  test.each(["relinked", "linked a second time", "removed and linked again"])(
    "a bank %s, with every id and name changed, adds only what is new",
    async (way) => {
      const { bank, first, before, ways, sync, lines } = await linked();
      const thirdCoffee = bankRow("x9", "2027-03-02", "-2.71", "Renamed");
      bank.accounts = [
        bankAccount("A", "Carte Remises", cardRows("a"), { conn_id: "CON-2" }),
        bankAccount("B", "Compte courant", [...chequingRows("x", "Renamed").reverse(), thirdCoffee], {
          conn_id: "CON-2",
        }),
      ];
      const again = await ways[way]();
      expect(idsOf(again)).toEqual(idsOf(first).reverse());
      await sync(again.linkId);
      expect(lines()).toEqual([...before, "2027-03-02 -271 Renamed"].sort());
    },
  );

  test("rows outrank ids and names that changed places", async () => {
    const { bank, first, before, ways, sync, lines } = await linked();
    bank.accounts = [bankAccount("A", "Chequing", cardRows("a")), bankAccount("B", "Visa", chequingRows("b"))];
    expect(idsOf(await ways.relinked())).toEqual(idsOf(first).reverse());
    await sync(first.linkId);
    expect(lines()).toEqual(before);
  });

  test("ids that change without a new token add nothing either", async () => {
    const { bank, first, before, sync, lines } = await linked([
      bankAccount("A", "Chequing", [bankRow("1", "2027-03-14", "-2.71")]),
    ]);
    bank.accounts = [
      bankAccount("Z", "Chequing", [bankRow("8", "2027-03-14", "-2.71"), bankRow("9", "2027-03-17", "-4")]),
    ];
    await sync(first.linkId);
    expect(lines()).toEqual([...before, "2027-03-17 -400 COFFEE"]);
  });

  test("with no recent rows to compare, an account is known by its number", async () => {
    const { bank, first, before, ways, sync, lines, passDays } = await linked([
      bankAccount("A", "Chequing 1234", chequingRows("a")),
    ]);
    passDays(80);
    bank.accounts = [bankAccount("Y", "Savings 9999"), bankAccount("Z", "Everyday (1234)", chequingRows("z"))];
    const again = await ways["removed and linked again"]();
    expect(idsOf(again).map((id) => id === idsOf(first)[0])).toEqual([false, true]);
    await sync(again.linkId);
    expect(lines()).toEqual(before);
  });

  test("long after removal, a renamed account without a number is still known by its rows", async () => {
    const { bank, first, before, ways, sync, lines, passDays } = await linked();
    passDays(80);
    bank.accounts = [bankAccount("Y", "Compte", chequingRows("y")), bankAccount("Z", "Carte", cardRows("z"))];
    const again = await ways["removed and linked again"]();
    expect(idsOf(again)).toEqual(idsOf(first));
    await sync(again.linkId);
    expect(lines()).toEqual(before);
  });

  test.each(["relinked", "linked a second time", "removed and linked again"])(
    "when a bank is %s, another card of the same name stays apart, though they share a fee",
    async (way) => {
      const fee = bankRow("fee", "2027-03-05", "-105.00");
      const { bank, first, ways, sync, lines } = await linked([bankAccount("B", "Visa", cardRows("b"))]);
      const others = ["02", "04", "06", "09"].map((day) => bankRow(day, `2027-03-${day}`, "-7.00"));
      bank.accounts = [bankAccount("Q", "Visa", [fee, ...others], { conn_id: "CON-2" })];
      const again = await ways[way]();
      expect(idsOf(again)).not.toEqual(idsOf(first));
      await sync(again.linkId);
      expect(lines()).toHaveLength(8);
    },
  );

  test("a server that has lost all memory of the bank gives its accounts and rows the same ids", async () => {
    const [one, another] = [await linked(), await linked()];
    expect(await another.sync(another.first.linkId)).toEqual(await one.sync(one.first.linkId));
  });

  test("an account that the aggregator drops is left out, once its last rows have been offered", async () => {
    const { bank, first, sync, passDays } = await linked();
    bank.accounts.pop();
    const listed = [];
    for (let day = 0; day < 3; day += 1, passDays(1)) listed.push(idsOf(await sync(first.linkId)));
    expect(listed).toEqual([idsOf(first), idsOf(first), idsOf(first).slice(0, 1)]);
  });

  test("an account added on relinking gets its history", async () => {
    const { bank, first, ways, sync, lines } = await linked([bankAccount("B", "Visa", cardRows("b"))]);
    bank.accounts.push(bankAccount("A", "Chequing", chequingRows("a")));
    await ways.relinked();
    await sync(first.linkId);
    expect(lines()).toHaveLength(7);
  });
});
