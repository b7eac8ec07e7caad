/** A reason not to start that the operator can fix. Its message is all they need to see. */
export class StartupError extends Error {
  override readonly name = 'StartupError';

  constructor(
    message: string,
    readonly problems = [message],
  ) {
    super(message);
  }

  static listing(problems: string[]): StartupError {
    const lines = [...new Set(problems)].map((problem) => `  - ${problem}`);
    const message = ['Turnabout cannot start with these settings:', ...lines].join('\n');
    return new StartupError(message, problems);
  }
}

/** Like `Promise.all`, but its one error names the problems that every step found. */
export async function allOrEveryProblem<const Steps extends readonly Promise<unknown>[]>(
  steps: Steps,
): Promise<{ -readonly [At in keyof Steps]: Awaited<Steps[At]> }> {
  const problems = (await Promise.allSettled(steps)).flatMap((outcome) => {
    if (outcome.status === 'fulfilled') return [];
    if (outcome.reason instanceof StartupError) return outcome.reason.problems;
    throw outcome.reason;
  });
  if (problems.length > 0) throw StartupError.listing(problems);
  return Promise.all<Steps>(steps);
}
