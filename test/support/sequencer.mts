import { BaseSequencer, type TestSpecification } from 'vitest/node';

const isLongestFile = ({ moduleId }: TestSpecification) =>
  moduleId.endsWith('/every-screen.spec.ts');

/** With no cached durations Vitest sorts by file size, which would run the longest file last and alone. */
export class LongestFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const sortedFiles = await super.sort(files);
    return [
      ...sortedFiles.filter(isLongestFile),
      ...sortedFiles.filter((file) => !isLongestFile(file)),
    ];
  }
}
