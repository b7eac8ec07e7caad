export type Person = { id: string; displayName: string };

export type Subject = { appId: string } | { partnershipId: string; evidenceId?: string };

/** Who may be reported or blocked from a screen, and what a report would be about. */
export type SafetyTarget = {
  person: Person;
  about: Subject;
  /** For a screen that has nothing left to show afterwards. */
  onBlocked?: () => void;
};
