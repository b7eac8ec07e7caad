import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { fitForUpload, type LocalPicture } from './fitForUpload';

type Wanted = {
  limit: number;
  /** A larger picture is shrunk until its shorter side has this many pixels. */
  shortSide: number;
};

export type Picked = {
  files: LocalPicture[];
  /** A sentence for whatever was chosen and left out. */
  problems: string[];
};

const fitAll = async (assets: ImagePickerAsset[], { limit, shortSide }: Wanted) => {
  const picked: Picked = { files: [], problems: [] };
  // One at a time, since a decoded photo can take hundreds of megabytes.
  for (const asset of assets.slice(0, limit)) {
    const outcome = await fitForUpload(asset, shortSide);
    if ('problem' in outcome) picked.problems.push(outcome.problem);
    else picked.files.push(outcome);
  }
  if (assets.length > limit) {
    picked.problems.push(`You chose ${assets.length}, and there was room for only ${limit}.`);
  }
  return picked;
};

/** Only Android 12 and older ask. The system's picker works whatever the answer. */
export const askForGallery = (): Promise<boolean> =>
  requestMediaLibraryPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );

/** Opens the system's picker. It never rejects, and both lists are empty after a cancel. */
export const pickPictures = (wanted: Wanted): Promise<Picked> =>
  launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: wanted.limit > 1,
    selectionLimit: wanted.limit,
  }).then(
    ({ assets }) => fitAll(assets ?? [], wanted),
    () => ({
      files: [],
      problems: ['That could not be opened. Choose a JPEG, PNG or WebP image.'],
    }),
  );

/** What was chosen while Android had closed the app behind the picker. It answers once. */
export const recoverPictures = async (wanted: Wanted): Promise<Picked> => {
  const result = await getPendingResultAsync().catch(() => null);
  return fitAll(result && 'assets' in result ? (result.assets ?? []) : [], wanted);
};
