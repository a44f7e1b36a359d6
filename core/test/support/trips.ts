let sequence = 0;

export const aTrip = (fields = {}) => ({
  id: `trip-${++sequence}`,
  createdAt: "2026-01-01T00:00:00.000Z",
  updatedAt: "2026-01-01T00:00:00.000Z",
  useRecordId: "car",
  date: "2026-03-10",
  destination: "Airport",
  purpose: "Client pickup",
  km: 25,
  roundTrip: false,
  ...fields,
});

/** A refused form's problem codes, by field. */
export const problemsOf = ({ error }) =>
  Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
