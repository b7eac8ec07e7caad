import { MAX_SCREENSHOTS, SCREENSHOT_SHORT_SIDE } from '@turnabout/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { changeDraft, evidenceDraft, pickerVisit } from './drafts';
import { readDraft } from '@/offline';
import { askForGallery, type Picked, pickPictures, recoverPictures } from '@/pictures';
import { onForeground } from '@/platform/foreground';

/** Adds screenshots to a partnership's draft, and takes them out. `href` leads back to its form. */
export const useShots = (partnershipId: string, today: number, href: string) => {
  const [problems, setProblems] = useState<string[]>([]);
  const [isDenied, setDenied] = useState(false);

  const wanted = () => ({
    limit: MAX_SCREENSHOTS - (readDraft(evidenceDraft, partnershipId)?.shots.length ?? 0),
    shortSide: SCREENSHOT_SHORT_SIDE,
  });

  const take = async ({ files, problems: found }: Picked, dayNumber: number) => {
    setProblems(found);
    await changeDraft(partnershipId, dayNumber, ({ shots }) => {
      const added = files.filter(({ uri }) => !shots.some((shot) => shot.uri === uri));
      return { shots: [...shots, ...added].slice(0, MAX_SCREENSHOTS) };
    });
  };

  const openPicker = async () => {
    setDenied(false);
    await pickerVisit.begin({ partnershipId, dayNumber: today, href });
    await take(await pickPictures(wanted()), today);
    await pickerVisit.end();
  };

  const recover = useEffectEvent(() => {
    const visit = pickerVisit.read();
    if (visit?.partnershipId !== partnershipId) return Promise.resolve();
    return recoverPictures(wanted()).then((picked) =>
      picked.files.length + picked.problems.length > 0 ? take(picked, visit.dayNumber) : undefined,
    );
  });
  useEffect(() => {
    void recover().then(pickerVisit.end);
    return onForeground(() => void recover());
  }, []);

  const remove = (uri: string, why: string[] = []) => {
    setProblems(why);
    void changeDraft(partnershipId, today, ({ shots }) => ({
      shots: shots.filter((shot) => shot.uri !== uri),
    }));
  };

  return {
    problems,
    isDenied,
    openPicker,
    remove,
    dismissDenial: () => setDenied(false),
    add: async () => ((await askForGallery()) ? openPicker() : setDenied(true)),
  };
};
