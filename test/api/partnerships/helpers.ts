/** The types of someone's notifications, oldest first. */
export async function noticesOf(developer) {
  const { body } = await developer.get('/notifications');
  return body.items.map(({ type }) => type).reverse();
}

export async function idsIn(developer, status: string) {
  const { body } = await developer.get(`/partnerships?status=${status}`);
  return body.items.map(({ id }) => id);
}

export const recordOf = async (developer) => (await developer.get('/me')).body;

export const viewOf = async (developer, id: string) =>
  (await developer.get(`/partnerships/${id}`)).body;

export const statesOf = (days) => days.map(({ state }) => state);
