/** A reason not to start that the operator can fix. Its message is all they need to see. */
export class StartupError extends Error {
  override readonly name = 'StartupError';

  static listing(problems: string[]): StartupError {
    const lines = problems.map((problem) => `  - ${problem}`);
    return new StartupError(['Turnabout cannot start with these settings:', ...lines].join('\n'));
  }
}
