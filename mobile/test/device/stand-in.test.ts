import { edit, remove } from "@tracker/core/books/change";
import { remoteOver } from "@/lib/api/records";
import { aTransaction } from "../../../core/test/support/records";
import { StandInApi, TEST_EMAIL, TEST_TOKEN } from "./support/stand-in-api";
import { START } from "./support/sync-server";
import { TestDevice } from "./support/test-device";

const put = (id, description) => edit("transaction", aTransaction({ id, description }));
const descriptions = (device) => device.transactions.map(({ description }) => description);

test("the known address gets the fixed token, any other a 401, and no one gets in while offline", async () => {
  const api = new StandInApi();
  const logIn = (email) => api.http().post("/auth/login", { email, password: "any" });
  expect((await logIn(TEST_EMAIL)).data.token).toBe(TEST_TOKEN);
  await expect(logIn("stranger@example.com")).rejects.toMatchObject({ status: 401 });
  await expect(remoteOver(api.http("another token")).pull(0, undefined)).rejects.toMatchObject({ status: 401 });
  api.isOffline = true;
  await expect(logIn(TEST_EMAIL)).rejects.toMatchObject({ code: "unreachable" });
});

test("offline changes show at once and are replayed on reconnecting, and the later edit wins", async () => {
  const api = new StandInApi();
  const remote = remoteOver(api.http(TEST_TOKEN));
  const phone = await TestDevice.withBusiness({ remote });
  const laptop = await new TestDevice({ remote, now: () => START + 60_000 }).open();

  api.isOffline = true;
  for (const change of [put("a", "Earlier"), put("b", "Mistake"), remove("transaction", "b")])
    await phone.commit(change);
  await laptop.commit(put("a", "Later"));
  await expect(phone.engine.sync()).rejects.toMatchObject({ code: "unreachable" });
  expect([descriptions(phone), phone.state.waiting]).toEqual([["Earlier"], 4]);

  api.isOffline = false;
  for (const { engine } of [laptop, phone, laptop]) await engine.sync();
  expect([descriptions(phone), descriptions(laptop), phone.state.waiting]).toEqual([["Later"], ["Later"], 0]);
});
