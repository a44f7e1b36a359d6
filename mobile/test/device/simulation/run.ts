// npm run simulate -- SEEDS [FIRST_SEED]
import { simulate } from "./simulate";

async function main() {
  const [count = 200, first = 1] = process.argv.slice(2).map(Number);
  if (![count, first].every((number) => Number.isSafeInteger(number) && number > 0)) {
    console.error("Usage: npm run simulate -- SEEDS [FIRST_SEED]");
    return 2;
  }
  let failures = 0;
  for (let done = 1; done <= count; done++) {
    await simulate(first + done - 1).catch((failure) => {
      failures++;
      console.error(`${failure.message}\n`);
    });
    if (done % 100 === 0 || done === count) console.log(`${done} of ${count} seeds run, ${failures} failed`);
  }
  return failures > 0 ? 1 : 0;
}

void main().then((code) => (process.exitCode = code));
