import type { Subject } from './target';

export const OTHER_GROUND = 'Something else';

const OF_A_LISTING = [
  'Harmful app or link',
  'Spam or a scam',
  'Offensive content',
  'Not their app, or a false name',
];

const OF_A_PARTNER = [
  'Harassment or abuse',
  'Spam, a scam or asking for money',
  'Harmful app or link',
  'Not testing, or fake evidence',
];

const OF_EVIDENCE = [
  'Unfair rejection',
  'Fake or reused screenshots',
  'Offensive content',
  'Harassment or abuse',
];

/** The usual reasons for a report, each offered in one tap. */
export const groundsFor = (about: Subject): string[] => {
  if ('appId' in about) return [...OF_A_LISTING, OTHER_GROUND];
  return [...(about.evidenceId ? OF_EVIDENCE : OF_A_PARTNER), OTHER_GROUND];
};
