/** Moves the date by some milliseconds and lets it run on. Timers stay real. It also runs inside a page. */
export function shiftClock(shift) {
  const RealDate = Date;
  const now = () => RealDate.now() + shift;
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, args, newTarget) => Reflect.construct(target, args.length ? args : [now()], newTarget),
    get: (target, key) => (key === "now" ? now : target[key]),
  });
}
