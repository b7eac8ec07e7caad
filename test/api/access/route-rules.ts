import { randomUUID } from 'node:crypto';
import { evidenceForm } from '../../support/evidence';
import { iconForm } from '../../support/icons';
import { appFields } from '../apps/fields';

// Every operation in the OpenAPI document belongs to exactly one of these three.

/** Needs no token. */
export const PUBLIC = [
  'health',
  'liveness',
  'serviceInfo',
  'requestCode',
  'signIn',
  'refresh',
  'getIcon',
  'askToStopMail',
  'stopMail',
];

/** Open to anyone signed in, since it touches only what is their own or is listed for all. */
export const FOR_ANY_DEVELOPER = {
  signOut: null,
  getMe: null,
  updateMe: null,
  deleteMe: null,
  listDeletedPartners: null,
  listMyApps: null,
  createApp: ({ app }) => ({ body: appFields({ packageName: app.packageName }) }),
  discoverApps: null,
  getApp: ({ app }) => ({ id: app.id }),
  listPartnerships: null,
  listProofsToReview: null,
  listStays: null,
  getInbox: null,
  searchMessages: ({ message }) => ({ query: { q: message.text } }),
  listNotifications: null,
  markNotificationsSeen: ({ notification }) => ({ body: { ids: [notification.id] } }),
  listBlocked: null,
  blockDeveloper: ({ owner }) => ({ id: owner.id }),
  unblockDeveloper: ({ blocked }) => ({ id: blocked.id }),
};

const onApp = ({ spareApp }) => ({ id: spareApp.id });
const onTest = ({ app }) => ({ id: app.id });
const onFeedback = ({ app, message }) => ({ id: app.id, feedbackId: message.id });
const onSwap = ({ swap }) => ({ id: swap.id });
const onIncoming = ({ incoming }) => ({ id: incoming.id });

/** Acts on someone's record. Each gives a call that the world's `owner` may make. */
export const FOR_ITS_OWNER = {
  updateApp: onApp,
  deleteApp: onApp,
  setAppIcon: async ({ app }) => ({ id: app.id, body: await iconForm() }),
  removeAppIcon: onApp,
  suggestPartners: onApp,
  claimBoost: async ({ app }, buyer) => {
    const { body } = await buyer.post('/dev/receipts', { appId: app.id, outcome: 'paid' });
    return { body: { appId: app.id, receipt: body.receipt } };
  },
  sendRequest: ({ spareApp, swap }) => ({
    body: { requesterAppId: spareApp.id, recipientAppId: swap.recipientApp.id },
  }),
  acceptRequest: onIncoming,
  declineRequest: onIncoming,
  cancelRequest: ({ outgoing }) => ({ id: outgoing.id }),
  getPartnership: onSwap,
  leavePartnership: onSwap,
  sharePlayEmail: onSwap,
  withdrawPlayEmail: onSwap,
  joinGroup: onSwap,
  markTestersAdded: ({ swap }) => ({ body: { partnershipIds: [swap.id] } }),
  optIn: onSwap,
  confirmInstall: onSwap,
  reportObstacle: ({ swap }) => ({ id: swap.id, body: { cause: 'country' } }),
  nudgePartner: ({ quietSwap }) => ({ id: quietSwap.id }),
  submitEvidence: async ({ swap }) => ({ id: swap.id, body: await evidenceForm() }),
  listEvidence: onSwap,
  reviewEvidence: ({ toReview }) => ({ id: toReview.id, body: { decision: 'approve' } }),
  askForSecondLook: ({ rejected }) => ({ id: rejected.id }),
  getScreenshot: ({ toReview }) => ({ id: toReview.id, imageId: toReview.imageRefs[0] }),
  getConversation: onSwap,
  listMessages: onSwap,
  tagMessage: ({ message }) => ({ id: message.id, body: { tag: 'idea' } }),
  promiseToStay: onSwap,
  takeBackPromise: onSwap,
  getReadiness: onTest,
  askToStay: onTest,
  releaseTesters: onTest,
  setTesterCounted: ({ app, partner }) => ({
    id: app.id,
    testerId: partner.id,
    body: { isCounted: false },
  }),
  addOutsideTester: ({ app }) => ({ id: app.id, body: { label: 'Sam', optedInAt: app.createdAt } }),
  removeOutsideTester: ({ app, outsider }) => ({ id: app.id, testerId: outsider.id }),
  tellTesters: ({ app }) => ({ id: app.id, body: { clientId: randomUUID(), text: 'News' } }),
  listPastPartners: onTest,
  listFeedback: onTest,
  markFixed: (world) => ({ ...onFeedback(world), body: { version: '2' } }),
  unmarkFixed: onFeedback,
  getTestRecord: onTest,

  sendReport: ({ swap }) => ({ body: { partnershipId: swap.id, reason: 'Spam' } }),
};
