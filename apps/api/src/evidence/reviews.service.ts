import { Injectable } from '@nestjs/common';
import type { NotificationType, Review } from '@turnabout/shared';
import { eq } from 'drizzle-orm';
import { evidence } from '../db/schema';
import { ApiError } from '../http/api.error';
import { Swaps } from '../partnerships/swaps';
import { EvidenceNews } from './evidence.news';
import { EvidenceReader } from './evidence.reader';
import { findLatestAttempt } from './latest-attempt';

type Proof = typeof evidence.$inferSelect;

/** What to write and whom to tell. Null for a move that has already taken effect. */
type Move = { changes: Partial<Proof>; news: NotificationType } | null;

function verdictOn(proof: Proof, review: Review, reviewedAt: Date): Move {
  if (review.decision === 'approve') {
    if (proof.state === 'approved') return null;
    return {
      changes: { state: 'approved', rejectReason: null, reviewedAt },
      news: 'evidence_approved',
    };
  }
  if (proof.state === 'submitted') {
    return {
      changes: { state: 'rejected', rejectReason: review.reason, reviewedAt },
      news: 'evidence_rejected',
    };
  }
  if (proof.state === 'approved') {
    const how = proof.autoApproved ? 'approved itself after 48 hours' : 'is already approved';
    throw ApiError.conflict('already_approved', `This evidence ${how}, and that is final.`);
  }
  if (proof.rejectReason === review.reason) return null;
  throw ApiError.conflict(
    'already_rejected',
    'You have already rejected this, for another reason.',
  );
}

@Injectable()
export class ReviewsService {
  constructor(
    private readonly swaps: Swaps,
    private readonly reader: EvidenceReader,
    private readonly news: EvidenceNews,
  ) {}

  review(userId: string, evidenceId: string, review: Review) {
    return this.apply(userId, evidenceId, (proof, now) => {
      if (proof.testerId === userId) {
        throw ApiError.forbidden('own_evidence', 'Your partner reviews your evidence, not you.');
      }
      return verdictOn(proof, review, now);
    });
  }

  askForSecondLook(userId: string, evidenceId: string) {
    return this.apply(userId, evidenceId, (proof, now) => {
      if (proof.testerId !== userId) {
        throw ApiError.forbidden('not_tester', 'Only its sender can ask for another look.');
      }
      if (proof.secondLookAskedAt) return null;
      if (proof.state !== 'rejected') {
        throw ApiError.conflict('not_rejected', 'This evidence is not rejected.');
      }
      return { changes: { secondLookAskedAt: now }, news: 'second_look_asked' };
    });
  }

  private async apply(userId: string, id: string, decide: (proof: Proof, now: Date) => Move) {
    const { partnershipId } = await this.reader.get(id);
    return this.swaps.act(userId, partnershipId, async (tx, { partnerId, now }) => {
      const proof = await this.reader.get(id, tx);
      const move = decide(proof, now);
      if (!move) return proof;

      const latest = await findLatestAttempt(tx, proof);
      if (latest?.id !== id) {
        const message = 'Newer evidence has been sent for that day.';
        throw ApiError.conflict('superseded', message, { existingId: latest?.id });
      }
      await tx.update(evidence).set(move.changes).where(eq(evidence.id, id));
      await this.news.tell(tx, move.news, proof, userId, partnerId);
      return { ...proof, ...move.changes };
    });
  }
}
