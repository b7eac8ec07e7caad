import { isShownAt } from '@/notifications/places';

it.each([
  ['message', '/chat/P', true],
  ['message', '/chat/P?seq=4', true],
  ['message', '/chat/another', false],
  ['message', '/partnerships/P', false],
  ['request_received', '/requests', true],
  ['request_received', '/requests?tab=outgoing', false],
  ['request_declined', '/requests', false],
  ['evidence_submitted', '/review', true],
  ['evidence_submitted', '/review?partnershipId=P&first=E', true],
  ['evidence_submitted', '/review?partnershipId=another', false],
  ['evidence_rejected', '/partnerships/P/day?evidenceId=E', true],
  ['evidence_rejected', '/partnerships/P/day?evidenceId=another', false],
  ['evidence_rejected', '/tests', false],
  ['evidence_approved', '/tests', true],
  ['day_ending', '/activity', true],
])('whether %s shows at %s is %s', (type, link, isShown) => {
  expect(isShownAt(link, { type, partnershipId: 'P', evidenceId: 'E' })).toBe(isShown);
});
