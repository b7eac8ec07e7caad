import type { NotificationType } from '@turnabout/shared';
import { icons, type Glyph, type Tone } from '@/theme';

export const NOTIFICATION_LOOKS: Record<NotificationType, { icon: Glyph; tone: Tone }> = {
  request_received: { icon: icons.arrowLeftRight, tone: 'accent' },
  request_accepted: { icon: icons.handshake, tone: 'good' },
  request_declined: { icon: icons.x, tone: 'neutral' },
  request_expired: { icon: icons.hourglass, tone: 'neutral' },
  partner_left: { icon: icons.doorOpen, tone: 'warning' },
  partnership_completed: { icon: icons.partyPopper, tone: 'good' },
  stay_asked: { icon: icons.handshake, tone: 'accent' },
  released: { icon: icons.heart, tone: 'good' },
  testers_dropped: { icon: icons.userMinus, tone: 'warning' },
  ready_to_apply: { icon: icons.flag, tone: 'good' },
  evidence_submitted: { icon: icons.images, tone: 'accent' },
  evidence_approved: { icon: icons.check, tone: 'good' },
  evidence_rejected: { icon: icons.imageOff, tone: 'danger' },
  second_look_asked: { icon: icons.eye, tone: 'warning' },
  nudge: { icon: icons.bell, tone: 'warning' },
  cannot_install: { icon: icons.wrench, tone: 'warning' },
  link_changed: { icon: icons.link, tone: 'accent' },
  day_ending: { icon: icons.alarmClock, tone: 'warning' },
  message: { icon: icons.messageCircle, tone: 'accent' },
  feedback_fixed: { icon: icons.circleCheck, tone: 'good' },
};
