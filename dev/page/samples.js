import { byId, call, copiesOnClick } from './call.js';

call('/dev/sample-world').then(({ account }) => {
  if (!account) return;
  byId('sample-name').textContent = account.name;
  byId('sample-email').textContent = account.email;
  copiesOnClick(byId('copy-sample'), account.email);
  byId('samples').hidden = false;
});
