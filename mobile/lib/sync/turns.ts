// Not `instanceof`, which fails where the global Promise is a polyfill.
const isPending = <Result>(result: Result | Promise<Result>): result is Promise<Result> =>
  typeof result === "object" && result !== null && "then" in result;

/** Runs tasks one at a time, in order. A task starts at once, in the caller's own tick, when none is running. */
export class Turns {
  private last: Promise<unknown> | undefined;

  take<Result>(task: () => Result | Promise<Result>): Result | Promise<Result> {
    const result = this.last ? this.last.then(task) : task();
    if (isPending(result)) {
      const release = () => {
        if (this.last === finished) this.last = undefined;
      };
      const finished: Promise<void> = result.then(release, release);
      this.last = finished;
    }
    return result;
  }

  /** Resolves once every task taken so far has ended. */
  async drained(): Promise<void> {
    await this.last;
  }
}
