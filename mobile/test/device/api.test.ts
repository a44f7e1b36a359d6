import { once } from "node:events";
import { createServer } from "node:http";
import { checkedAddress } from "@/lib/api/address";
import { createHttp } from "@/lib/api/http";
import { remoteOver } from "@/lib/api/records";

describe("a release build's address", () => {
  test.each(["https://books.example.com", "http://localhost:3000", "http://127.0.0.1", "http://[::1]:80/api"])(
    "may be %s",
    (address) => expect(checkedAddress(address, true)).toBe(address),
  );

  test.each(["http://example.com", "http://localhost.example.com", "http://127.0.0.1@example.com", "example.com"])(
    "may not be %s",
    (address) => expect(() => checkedAddress(address, true)).toThrow("https://"),
  );

  test("must be set, and a development build may use plain HTTP", () => {
    expect(() => checkedAddress(undefined, false)).toThrow("EXPO_PUBLIC_API_URL");
    expect(checkedAddress("http://laptop.test:3000", false)).toBe("http://laptop.test:3000");
  });
});

describe("an answer that is not our server's", () => {
  let answer;
  const server = createServer((_request, response) => answer(response));
  const remote = () =>
    remoteOver(createHttp({ baseURL: `http://127.0.0.1:${server.address().port}`, proxy: false, timeout: 200 }));
  const sending = (status, type, body) => (response) => response.writeHead(status, { "content-type": type }).end(body);

  beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
  afterAll(() => server.close().closeAllConnections());

  test.each([
    ["a hotel's sign-in page", sending(200, "text/html", "<h1>Welcome</h1>")],
    ["a proxy's 401", sending(401, "text/plain", "Unauthorized")],
    ["a proxy's 403", sending(403, "application/json", '{"error":"blocked"}')],
    ["a body cut short", sending(200, "application/json", '{"results":[')],
    ["silence", () => undefined],
  ])("counts as unreachable: %s", async (_name, respond) => {
    answer = respond;
    const deletion = { method: "DELETE", type: "transaction", id: "a", life: 1 } as const;
    const failure = { code: "unreachable", status: undefined };
    await expect(remote().pull(0, undefined)).rejects.toMatchObject(failure);
    await expect(remote().push([deletion], undefined)).rejects.toMatchObject(failure);
    await expect(remote().push([deletion, deletion], undefined)).rejects.toMatchObject(failure);
  });
});
