export { CLOSED_TESTING_GUIDE, PLAY_RULE_LINK } from './closedTestingGuide';
export { DeletionSheet } from './DeletionSheet';
export { NotificationSettings } from './NotificationSettings';
export { SignInHere } from './SignInHere';
export { SignOutSheet } from './SignOutSheet';
export { useEditProfile } from './useEditProfile';
