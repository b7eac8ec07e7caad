import type { Admission } from '../contracts/apps';
import type { TesterProgress } from '../contracts/getting-in';
import type { Partnership } from '../contracts/partnerships';

/** What has to happen next for a tester to be in a closed test. */
export type TesterStep = 'join_group' | 'share_email' | 'be_added' | 'opt_in' | 'install' | 'done';

export const nextStepOf = (progress: TesterProgress, admission: Admission): TesterStep => {
  if (progress.installedAt) return 'done';
  if (progress.optedInAt) return 'install';
  if (progress.admittedAt) return 'opt_in';
  if (admission === 'google_group') return 'join_group';
  return progress.playEmail ? 'be_added' : 'share_email';
};

/** Whether my partner is waiting for me to put their Play email on my app's list. */
export const awaitsAdding = ({ status, partnerProgress, myApp }: Partnership): boolean =>
  status === 'active' && nextStepOf(partnerProgress, myApp.admission) === 'be_added';

export const openObstacle = ({ obstacle }: TesterProgress): TesterProgress['obstacle'] =>
  obstacle?.clearedAt === null ? obstacle : null;

/** Whether the viewer has an open obstacle, or is not yet on the partner's email list. */
export const isUnableToInstall = ({ myProgress, partnerApp }: Partnership): boolean =>
  openObstacle(myProgress) !== null || nextStepOf(myProgress, partnerApp.admission) === 'be_added';
