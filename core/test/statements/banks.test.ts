import { expectedOf, fixture, read, SAMPLES } from "./support";

test.each(SAMPLES)("%s gives its expected rows", (name) => {
  const { rows, skipped, question } = read(fixture(name));
  const expected = expectedOf(name);
  expect(question).toBeUndefined();
  expect(rows).toMatchObject(
    expected.rows.map(({ descriptionContains, ...row }) => ({
      ...row,
      description: expect.stringContaining(descriptionContains),
    })),
  );
  expect(rows[0]?.account.type ?? expected.accountType).toBe(expected.accountType);
  expect(skipped).toMatchObject(expected.skipped);
});
