import { Injectable } from '@nestjs/common';
import { dayNumberAt, newEvidenceSchema, TEST_DAYS } from '@turnabout/shared';
import { onlyRow } from '../db/only-row';
import { evidence } from '../db/schema';
import { ApiError } from '../http/api.error';
import { parseInput } from '../http/parse-input';
import type { Upload } from '../images/image.intake';
import { ImageLibrary } from '../images/image.library';
import { notActive } from '../partnerships/partnerships.service';
import type { PartnershipRow } from '../partnerships/swap';
import { Swaps } from '../partnerships/swaps';
import { EvidenceNews } from './evidence.news';
import { EvidenceReader } from './evidence.reader';
import { evidenceColumns, toEvidence } from './evidence.view';
import { findLatestAttempt } from './latest-attempt';
import { findFirstUses, refuseReuse, reusesOf } from './reuse';

const repeatKey = newEvidenceSchema.pick({ clientId: true });

@Injectable()
export class SubmissionsService {
  constructor(
    private readonly swaps: Swaps,
    private readonly reader: EvidenceReader,
    private readonly images: ImageLibrary,
    private readonly news: EvidenceNews,
  ) {}

  /** `beganAt` decides the day, so that a slow connection just before midnight loses nothing. */
  async submit(testerId: string, partnershipId: string, upload: Upload, beganAt: Date) {
    const { clientId } = parseInput(repeatKey, upload.fields);
    const repeated = await this.reader.findSent(testerId, clientId);
    if (repeated) return repeated;

    const form = parseInput(newEvidenceSchema, upload.fields);
    const pictures = await upload.prepare('screenshot');

    return this.images.offer(testerId, pictures, (keep) =>
      this.swaps.act(testerId, partnershipId, async (tx, { partnership, mine, partnerId, now }) => {
        const overtaken = await this.reader.findSent(testerId, clientId, tx);
        if (overtaken) return overtaken;
        if (!mine) throw notActive(partnership.status);

        const dayNumber = openDay(partnership, beganAt, form.dayNumber);
        const day = { partnershipId, testerId, dayNumber };
        const tries = mine.attempts.filter((attempt) => attempt.dayNumber === dayNumber);
        if (tries.some(({ state }) => state !== 'rejected')) {
          const existingId = (await findLatestAttempt(tx, day))?.id;
          const message = `You have already sent your evidence for day ${dayNumber}.`;
          throw ApiError.conflict('already_submitted', message, { existingId });
        }

        const firstUses = await findFirstUses(tx, day, pictures);
        if (form.warnOfReuse) refuseReuse(firstUses, dayNumber);

        const imageRefs = await keep(tx);
        const row = await tx
          .insert(evidence)
          .values({
            ...day,
            appId: mine.testedAppId,
            clientId,
            attempt: tries.length + 1,
            imageRefs,
            reuses: reusesOf(imageRefs, firstUses),
            note: form.note,
            showsObstacle: form.showsObstacle,
            submittedAt: now,
          })
          .returning(evidenceColumns)
          .then(onlyRow);
        await this.news.tell(tx, 'evidence_submitted', row, testerId, partnerId);
        return toEvidence(row, now);
      }),
    );
  }
}

function openDay({ status, startDate }: PartnershipRow, at: Date, meant?: number): number {
  if (startDate === null || status === 'ended') throw notActive(status);
  const dayNumber = Math.max(dayNumberAt(startDate, at), 1);
  if (dayNumber > TEST_DAYS) throw notActive(status);
  if (meant !== undefined && meant !== dayNumber) {
    throw ApiError.conflict('day_changed', `The day has changed. It is day ${dayNumber} now.`);
  }
  return dayNumber;
}
