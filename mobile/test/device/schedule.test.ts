import { ApiError, unreachable } from "@/lib/api/api-error";
import { SyncSchedule } from "@/lib/sync/schedule";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

async function secondsOfSyncs(faults: Error[], seconds: number) {
  const times = [];
  const sync = async () => {
    times.push(Date.now() / 1000);
    if (faults.length > 0) throw faults.shift();
  };
  const schedule = new SyncSchedule({ sync, fold: async () => undefined }, () => undefined);
  schedule.resume();
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  schedule.pause();
  await jest.advanceTimersByTimeAsync(600_000);
  return times;
}

test("polls every three seconds, and not while paused", async () => {
  expect(await secondsOfSyncs([], 10)).toEqual([0, 3, 6, 9]);
});

test("backs off from a failing server, and returns to its pace", async () => {
  const faults = Array(6).fill(new ApiError("internal", "Failed.", 500));
  expect(await secondsOfSyncs(faults, 157)).toEqual([0, 3, 9, 21, 45, 93, 153, 156]);
});

test("tries an unreachable server at least every five seconds", async () => {
  expect(await secondsOfSyncs(Array(9).fill(unreachable()), 20)).toEqual([0, 3, 8, 13, 18]);
});

test.each([
  ["pause", 2],
  ["stop", 0],
])("of saves just before and after a %s, %i are sent", async (ending, sent) => {
  const sync = jest.fn(async () => undefined);
  const schedule = new SyncSchedule({ sync, fold: async () => undefined }, () => undefined);
  schedule.syncSoon();
  schedule[ending]();
  schedule.syncSoon();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(sync).toHaveBeenCalledTimes(sent);
});
