export { CLOSED_TESTING_GUIDE, PLAY_RULE_LINK } from './closedTestingGuide';
export { NotificationSettings } from './NotificationSettings';
export { SignOutSheet } from './SignOutSheet';
export { useEditProfile } from './useEditProfile';
