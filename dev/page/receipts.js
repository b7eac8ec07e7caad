import { byId, call } from './call.js';

/** The web build is served from this origin too, so its sign-in is at hand. */
const accessToken = () => JSON.parse(localStorage.getItem('turnabout.tokens'))?.accessToken;

async function listApps() {
  const token = accessToken();
  const reply = token && (await call('/me/apps', undefined, token).catch(() => undefined));
  const apps = reply?.items ?? [];
  const chosen = byId('receipt-app').value;
  byId('receipt-app').replaceChildren(
    ...apps.map(({ id, name }) => new Option(name, id, false, id === chosen)),
  );
  byId('order').hidden = apps.length === 0;
  byId('no-apps').hidden = apps.length > 0;
}

let claim;

async function report(work) {
  byId('receipt-result').textContent = await work.catch((error) => error.message);
}

async function issue(outcome) {
  const appId = byId('receipt-app').value;
  claim = { appId, ...(await call('/dev/receipts', { appId, outcome }, accessToken())) };
  byId('receipt-text').textContent = claim.receipt;
  byId('receipt').hidden = false;
  return `A ${outcome} receipt is ready. It changes nothing until it is sent.`;
}

async function send() {
  const { boostUntil } = await call('/boosts', claim, accessToken());
  const end = new Date(boostUntil).toLocaleString('en', { dateStyle: 'long', timeStyle: 'short' });
  return `Boosted until ${end}.`;
}

for (const button of byId('order').querySelectorAll('button')) {
  button.addEventListener('click', () => report(issue(button.value)));
}
byId('send-receipt').addEventListener('click', () => report(send()));
addEventListener('focus', listApps);
addEventListener('storage', ({ key }) => key === 'turnabout.tokens' && listApps());
listApps();
