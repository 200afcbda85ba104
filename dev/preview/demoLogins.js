export const DEMO_LOGINS = {
  shopper: {
    title: 'Sam, a regular',
    description: 'A saved card, a basket, orders, tasks and a connected bank',
    getEmail: () => 'shopper@example.com',
  },
  new: {
    title: 'Someone new',
    description: 'An empty account, starting at Profile setup',
    getEmail: () => `new.${Date.now()}@example.com`,
  },
};

export async function createDemoSession(loginName) {
  const response = await fetch(`${import.meta.env.URLS.api}/dev/sessions`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({email: DEMO_LOGINS[loginName].getEmail()}),
  });
  return response.json();
}
