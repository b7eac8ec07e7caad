import { endpointPath, endpoints, evidenceStateAt, reviewClosesAt } from '@turnabout/shared';
import { getTableColumns, sql } from 'drizzle-orm';
import { evidence, images } from '../db/schema';

interface Picture {
  id: string;
  width: number;
  height: number;
}

export const evidenceColumns = {
  ...getTableColumns(evidence),
  pictures: sql<Picture[]>`(
    select coalesce(json_agg(json_build_object(
      'id', image.id, 'width', image.width, 'height', image.height) order by ref.place), '[]')
    from unnest(${evidence.imageRefs}) with ordinality as ref (id, place)
    join ${images} image on image.id = ref.id)`,
};

type EvidenceRow = typeof evidence.$inferSelect & { pictures: Picture[] };

function addressesOf(evidenceId: string, imageId: string) {
  const url = endpointPath(endpoints.getScreenshot, { id: evidenceId, imageId });
  return { id: imageId, url, thumbnailUrl: `${url}?size=thumbnail` };
}

function screenshotsOf({ id, pictures, reuses }: EvidenceRow) {
  return pictures.map((picture) => {
    const first = reuses[picture.id];
    const sameAs = first
      ? { ...picture, ...addressesOf(first.evidenceId, first.imageId), dayNumber: first.dayNumber }
      : null;
    return { ...picture, ...addressesOf(id, picture.id), sameAs };
  });
}

/** Shows an approval that the clock has given, whether or not it has been recorded yet. */
export function toEvidence<Row extends EvidenceRow>(row: Row, now: Date) {
  const screenshots = screenshotsOf(row);
  const state = evidenceStateAt(row, now);
  const isOverdue = state !== row.state;
  return {
    ...row,
    screenshots,
    imageUrls: screenshots.map(({ url }) => url),
    state,
    autoApproved: row.autoApproved || isOverdue,
    reviewedAt: isOverdue ? reviewClosesAt(row.submittedAt) : row.reviewedAt,
  };
}
