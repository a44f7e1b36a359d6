/** The live records of a type as the server now holds them, oldest date first. Use it with `expect.poll`. */
export async function storedRecords(page, token: string, type = "transaction") {
  const records = [];
  for (let since = 0, more = true; more;) {
    const reply = await fetch(new URL(`/sync?since=${since}`, page.url()), {
      headers: { authorization: `Bearer ${token}` },
    });
    const body: any = await reply.json();
    records.push(...body.records);
    [since, more] = [body.cursor, body.more];
  }
  const live = records.filter((record) => record.type === type && !record.deleted).map(({ data }) => data);
  return live.sort((a, b) => a.date?.localeCompare(b.date));
}
