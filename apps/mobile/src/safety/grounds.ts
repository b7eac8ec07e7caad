import type { SafetyTarget } from './target';

export const OTHER_GROUND = 'Something else';

const GROUNDS = {
  listing: [
    'Harmful app or link',
    'Spam or a scam',
    'Offensive content',
    'Not their app, or a false name',
  ],
  partner: [
    'Harassment or abuse',
    'Spam, a scam or asking for money',
    'Harmful app or link',
    'Not testing, or fake evidence',
  ],
  evidence: ['Fake or reused screenshots', 'Offensive content', 'Spam or a scam'],
  rejection: ['Unfair rejection', 'Harassment or abuse', 'Asking for money or a review'],
};

const topicOf = ({ about, isAboutRejection }: SafetyTarget): keyof typeof GROUNDS => {
  if ('appId' in about) return 'listing';
  if (!about.evidenceId) return 'partner';
  return isAboutRejection ? 'rejection' : 'evidence';
};

/** The usual reasons for a report, each offered in one tap. */
export const groundsFor = (target: SafetyTarget): string[] => [
  ...GROUNDS[topicOf(target)],
  OTHER_GROUND,
];
