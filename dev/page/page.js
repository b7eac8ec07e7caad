import { byId, call, copiesOnClick } from './call.js';
import './receipts.js';
import './samples.js';

const HOUR_MS = 3_600_000;
const POLL_MS = 1_500;
const CODES_SHOWN = 5;

function codeRow({ to, code }) {
  const row = byId('code-row').content.cloneNode(true);
  row.querySelector('.address').textContent = to;
  row.querySelector('code').textContent = code;

  const copy = row.querySelector('button');
  copy.ariaLabel = `Copy the code for ${to}`;
  copiesOnClick(copy, code);
  return row;
}

let shownCodes;

function showCodes({ items }) {
  const newest = items.slice(0, CODES_SHOWN);
  // Drawing the same rows again would drop a selection or the focus.
  if (JSON.stringify(newest) === shownCodes) return;
  shownCodes = JSON.stringify(newest);
  byId('codes').replaceChildren(...newest.map(codeRow));
  byId('no-codes').hidden = newest.length > 0;
}

function showClock({ now }) {
  const time = new Date(now);
  byId('now').dateTime = now;
  byId('now').textContent = time.toLocaleString('en', { dateStyle: 'full', timeStyle: 'short' });

  const hoursAhead = Math.round((time - Date.now()) / HOUR_MS);
  const lead = Object.entries({ day: Math.floor(hoursAhead / 24), hour: hoursAhead % 24 })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) =>
      count.toLocaleString('en', { style: 'unit', unit, unitDisplay: 'long' }),
    )
    .join(' ');
  byId('lead').textContent = lead ? `${lead} ahead` : 'Real time';
}

async function moveClock(hours) {
  byId('moves').disabled = true;
  byId('move-failed').hidden = true;
  try {
    showClock(await call('/dev/clock', { advanceMs: hours * HOUR_MS }));
  } catch (error) {
    byId('move-failed').textContent = `That did not go through. ${error.message}`;
    byId('move-failed').hidden = false;
  }
  byId('moves').disabled = false;
}

async function poll() {
  try {
    await Promise.all([call('/dev/outbox').then(showCodes), call('/dev/clock').then(showClock)]);
    byId('offline').hidden = true;
  } catch {
    byId('offline').hidden = false;
  }
  setTimeout(poll, POLL_MS);
}

for (const button of byId('moves').elements) {
  button.addEventListener('click', async () => {
    await moveClock(Number(button.value));
    button.focus();
  });
}
poll();
