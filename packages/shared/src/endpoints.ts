import { accountEndpoints } from './contracts/account';
import { appEndpoints } from './contracts/apps';
import { authEndpoints } from './contracts/auth';
import { boostEndpoints } from './contracts/boosts';
import { chatEndpoints } from './contracts/chat';
import { discoverEndpoints } from './contracts/discover';
import { evidenceEndpoints } from './contracts/evidence';
import { feedbackEndpoints } from './contracts/feedback';
import { notificationEndpoints } from './contracts/notifications';
import { partnershipEndpoints } from './contracts/partnerships';
import { readinessEndpoints } from './contracts/readiness';
import { requestEndpoints } from './contracts/requests';
import { safetyEndpoints } from './contracts/safety';
import { serviceEndpoints } from './contracts/service';
import { stayEndpoints } from './contracts/stays';
import { userEndpoints } from './contracts/users';

/** Every REST route of the server. */
export const endpoints = {
  ...serviceEndpoints,
  ...authEndpoints,
  ...userEndpoints,
  ...accountEndpoints,
  ...appEndpoints,
  ...boostEndpoints,
  ...discoverEndpoints,
  ...requestEndpoints,
  ...partnershipEndpoints,
  ...evidenceEndpoints,
  ...chatEndpoints,
  ...readinessEndpoints,
  ...stayEndpoints,
  ...feedbackEndpoints,
  ...notificationEndpoints,
  ...safetyEndpoints,
};
