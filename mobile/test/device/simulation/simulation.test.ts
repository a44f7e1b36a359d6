import { ACTIONS } from "./actions";
import { simulate } from "./simulate";

// One seed for each action, which is sure to be among that run's sixty.
test.each(Object.keys(ACTIONS).map((name, index) => [name, index + 1] as const))(
  "three devices converge and lose nothing in a run with %s",
  (name, seed) => expect(simulate(seed, [name])).resolves.toBeUndefined(),
);
