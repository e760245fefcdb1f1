/** The records of each part of someone's export, fetched as the app fetches them. */
export async function exportParts(server, member) {
  const parts = [];
  let next = null;
  do {
    const part = await server.call('exportMyData', next, member);
    parts.push(part.records);
    ({ next } = part);
  } while (next);
  return parts;
}
