import type { AppNotification } from '@turnabout/shared';

export const ACTIVITY_ROUTE = '/activity';

/** The screen that a tap opens, then any others that show the same news. */
const placesOf = (notification: AppNotification): [opens: string, ...others: string[]] => {
  const id = notification.partnershipId ?? '';
  const evidenceId = notification.evidenceId ?? '';
  const swap = `/partnerships/${id}`;
  const day = `${swap}/day?evidenceId=${evidenceId}`;

  switch (notification.type) {
    case 'request_received':
      return ['/requests?tab=incoming', '/requests?tab='];
    case 'request_declined':
    case 'request_expired':
      return ['/requests?tab=outgoing'];
    case 'request_accepted':
    case 'stay_asked':
      return [swap, '/tests'];
    case 'partner_left':
    case 'partnership_completed':
    case 'released':
    case 'nudge':
    case 'cannot_install':
    case 'link_changed':
      return [swap];
    case 'evidence_submitted':
      return [`/review?partnershipId=${id}`, '/review?partnershipId=', swap];
    case 'evidence_approved':
      return [day, swap, '/tests'];
    case 'evidence_rejected':
    case 'second_look_asked':
      return [day];
    case 'testers_dropped':
    case 'ready_to_apply':
      return [`/apps/${notification.appId ?? ''}/testers`];
    case 'feedback_fixed':
      // An open chat does not show this news, so only one that the tap opened counts as seeing it.
      return [`/chat/${id}?from=fix`];
    case 'day_ending':
      return ['/tests'];
    case 'message':
      return [`/chat/${id}`, '/inbox'];
  }
};

export const routeOf = (notification: AppNotification): string => placesOf(notification)[0];

/** The link may say more than the place does. An empty parameter is one that it must not have. */
const covers = (link: string, place: string): boolean => {
  const [openPath, openQuery] = link.split('?');
  const [path, query] = place.split('?');
  const open = new URLSearchParams(openQuery);
  const wanted = [...new URLSearchParams(query)];
  return path === openPath && wanted.every(([name, value]) => (open.get(name) ?? '') === value);
};

/** Whether the screen at this link already shows what the notification would say. */
export const isShownAt = (link: string, notification: AppNotification): boolean =>
  [ACTIVITY_ROUTE, ...placesOf(notification)].some((place) => covers(link, place));
