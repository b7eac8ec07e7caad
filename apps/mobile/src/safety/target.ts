export type Person = { id: string; displayName: string };

export type Subject = { appId: string } | { partnershipId: string; evidenceId?: string };

/** Who may be reported or blocked from a screen, and what a report would be about. */
export type SafetyTarget = {
  person: Person;
  about: Subject;
  /** The evidence is the user's own, and it is the verdict that is reported. */
  isAboutRejection?: boolean;
  /** For a screen that has nothing left to show afterwards. */
  onBlocked?: () => void;
};
