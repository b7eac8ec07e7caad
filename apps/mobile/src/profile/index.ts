export { ProfileFields } from './ProfileFields';
export { meQuery, updateMe } from './queries';
export { hasProfile, MeContext, useMe, type Me } from './useMe';
export { useProfileForm } from './useProfileForm';
