import { createHash } from 'node:crypto';
import { type DayTally, type LastActive, TESTERS_NEEDED } from '@turnabout/shared';

type Candidate = DayTally & {
  ownerId: string;
  lastActive: LastActive;
  testerCount: number;
  /** They have turned this app down before. */
  hasDeclined: boolean;
};

const CHANCE_OF_AN_ANSWER: Record<LastActive, number> = {
  today: 1,
  this_week: 0.75,
  last_week: 0.3,
  earlier: 0.1,
};

/** Everyone starts as if 4 of 5 days had been approved, so a short record moves little. */
const PRESUMED = { approvedDays: 4, dueDays: 5 };

/** Enough to reorder near equals for each asker, and too little to lift a poor partner. */
const SPREAD = 0.15;

const NEWCOMER_EVERY = 4;

const willingnessOf = ({ lastActive, testerCount, hasDeclined }: Candidate) =>
  CHANCE_OF_AN_ANSWER[lastActive] *
  (testerCount < TESTERS_NEEDED ? 1 : 0.4) *
  (hasDeclined ? 0.2 : 1);

const steadinessOf = ({ approvedDays, dueDays }: Candidate) =>
  (approvedDays + PRESUMED.approvedDays) / (dueDays + PRESUMED.dueDays);

/** From 0 to 1, and always the same for the same two people. */
const luckOf = (askerId: string, { ownerId }: Candidate) =>
  createHash('sha256').update(askerId).update(ownerId).digest().readUInt16BE() / 0xffff;

/** Likeliest to say yes and keep going first, with every fourth place kept for a keen newcomer. */
export function rankPartners<Row extends Candidate>(askerId: string, candidates: Row[]): Row[] {
  const waiting = candidates
    .map((row) => ({
      row,
      score: willingnessOf(row) * steadinessOf(row) * (1 + SPREAD * luckOf(askerId, row)),
    }))
    .sort((one, other) => other.score - one.score)
    .map(({ row }) => row);

  const isKeenNewcomer = (row: Row) => row.dueDays === 0 && willingnessOf(row) > 0.5;
  return candidates.flatMap((_, index) => {
    const kept = (index + 1) % NEWCOMER_EVERY === 0 ? waiting.findIndex(isKeenNewcomer) : 0;
    return waiting.splice(Math.max(kept, 0), 1);
  });
}
