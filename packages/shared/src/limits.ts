/** Longest texts, in Unicode code points after cleaning. */
export const MAX_LENGTH = {
  displayName: 40,
  bio: 300,
  email: 254,
  appName: 60,
  packageName: 255,
  link: 2000,
  description: 500,
  instructions: 500,
  testerNeed: 100,
  search: 100,
  requestNote: 200,
  leaveReason: 200,
  evidenceNote: 500,
  rejectReason: 200,
  message: 2000,
  reportReason: 1000,
  testerLabel: 40,
  version: 30,
  pushToken: 4096,
} as const;

export const MIN_DISPLAY_NAME_LENGTH = 2;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** What Google Play asks of a closed test. */
export const TESTERS_NEEDED = 12;
export const TEST_DAYS = 14;

/** Enough that a leaver or two do not restart the wait. */
export const SPARE_TESTERS = 2;

export const MAX_APPS = 5;
export const MAX_ACTIVE_PARTNERSHIPS = 20;
export const MAX_OUTGOING_REQUESTS = 40;
export const MAX_OUTSIDE_TESTERS = 100;
export const REQUEST_LIFETIME_MS = 7 * DAY_MS;
export const REVIEW_WINDOW_MS = 48 * HOUR_MS;

export const MAX_SCREENSHOTS = 3;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;
/** Only the short side is bounded, so that a tall scrolling screenshot stays readable. */
export const SCREENSHOT_SHORT_SIDE = 1080;
export const ICON_SIDE = 256;

export const SIGN_IN_CODE_DIGITS = 8;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;

export const DISCOVER_PAGE_SIZE = 20;
export const BOOST_DAYS = 7;
