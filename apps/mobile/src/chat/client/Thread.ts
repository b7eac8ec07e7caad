import { MESSAGE_PAGE_SIZE, type Conversation, type Message } from '@turnabout/shared';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { messageOf } from '../../api/ApiError';
import { takeTurns } from '../../platform/takeTurns';
import type { SavedThread } from './chatQueries';
import { KnownMessages } from './KnownMessages';

type Surroundings = {
  saved: SavedThread | undefined;
  save: (thread: SavedThread) => void;
  /** The page that ends with this message. */
  fetchPage: (upToSeq: number) => Promise<Message[]>;
};

/** Names the last message of a page to fetch, if one is still needed when its turn comes. */
type PageChoice = () => number | undefined;

export type ThreadView = {
  /** Oldest first, and never with a gap. */
  messages: readonly Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** False while the view is a stretch of the past, away from the latest messages at hand. */
  isLatest: boolean;
  /** Where the view was last moved to. Without a `seq`, it is the end. */
  landing?: { seq?: number; turn: number };
  /** Why the last fetch failed. */
  failure?: string;
};

/** One conversation's messages: those at hand, the stretch in view, and fetching the rest. */
export class Thread {
  readonly view = createStore<ThreadView>(() => ({
    messages: [],
    hasOlder: false,
    hasNewer: false,
    isLatest: true,
  }));

  private known = new KnownMessages();
  private readonly inTurn = takeTurns();
  /** The view is the stretch around this message. */
  private anchorSeq?: number;
  /** What the server is known to have. */
  private latest = { seq: 0, revision: 0 };
  /** The revision of the messages at hand. */
  private revision: number;
  private holders = 0;
  private moves = 0;
  /** A page that was wanted and could not be fetched. The next load tries it again. */
  private owed?: PageChoice;

  constructor(private readonly surroundings: Surroundings) {
    this.revision = surroundings.saved?.revision ?? 0;
    this.known.put(surroundings.saved?.messages ?? []);
    this.redraw();
  }

  /** Catches up with what a conversation says is there. */
  follow({ lastMessage, revision }: Conversation): Promise<void> {
    if (lastMessage) this.startOverUnlessItFits(lastMessage);
    this.latest.seq = Math.max(this.latest.seq, lastMessage?.seq ?? 0);
    this.latest.revision = Math.max(this.latest.revision, revision);
    return this.load();
  }

  receive(message: Message): void {
    this.startOverUnlessItFits(message);
    if (this.known.get(message.seq)) return;
    this.known.put([message]);
    this.publish();
    if (this.lacksLatest()) void this.load();
  }

  /** It waits its turn, since a page that is on its way may still hold the old tag. */
  retag({ seq, tag, revision = 0 }: Pick<Message, 'seq' | 'tag'> & { revision?: number }) {
    void this.inTurn(() => {
      const message = this.known.get(seq);
      if (message) this.known.put([{ ...message, tag }]);
      if (revision === this.revision + 1) this.revision = revision;
      this.latest.revision = Math.max(this.latest.revision, revision);
      return Promise.resolve();
    });
    return this.load();
  }

  /** Moves the view to a message, or to the newest. It is false if that cannot be fetched. */
  async show(seq?: number): Promise<boolean> {
    const turn = (this.moves += 1);
    if (seq !== undefined && !this.known.get(seq)) {
      await this.load(() => Math.max(seq + MESSAGE_PAGE_SIZE / 2, MESSAGE_PAGE_SIZE));
      if (turn !== this.moves) return true;
      if (!this.known.get(seq)) return false;
    }
    this.anchorSeq = seq ?? this.known.newestSeq;
    this.redraw({ landing: { seq, turn } });
    return true;
  }

  /** While a screen holds the thread, the view stays where it was put. */
  hold(): () => void {
    this.holders += 1;
    return () => {
      this.holders -= 1;
      if (this.holders > 0) return;
      this.moves += 1;
      this.anchorSeq = undefined;
      this.redraw({ landing: undefined, failure: undefined });
    };
  }

  loadOlder(): Promise<void> {
    const seq = (this.view.getState().messages[0]?.seq ?? 1) - 1;
    return this.load(() => (seq > 0 && !this.known.get(seq) ? seq : undefined));
  }

  loadNewer(): Promise<void> {
    const seq = this.view.getState().messages.at(-1)?.seq ?? this.latest.seq;
    const isMissing = () => seq < this.latest.seq && !this.known.get(seq + 1);
    return this.load(() => (isMissing() ? seq + MESSAGE_PAGE_SIZE : undefined));
  }

  /** Catches up, then fetches the page that `wanted` names, if any. It never rejects. */
  private load(wanted?: PageChoice): Promise<void> {
    const { fetchPage } = this.surroundings;
    return this.inTurn(async () => {
      let failure: string | undefined;
      this.owed = wanted ?? this.owed;
      try {
        if (this.revision < this.latest.revision) await this.replaceStale();
        if (this.lacksLatest()) this.known.put(await fetchPage(this.latest.seq));
        const upToSeq = this.owed?.();
        if (upToSeq) this.known.put(await fetchPage(upToSeq));
        this.owed = undefined;
      } catch (error) {
        failure = messageOf(error);
      }
      this.publish({ failure });
    });
  }

  /** A server that was restored from a backup gives out some numbers for a second time. */
  private startOverUnlessItFits({ id, seq }: Pick<Message, 'id' | 'seq'>): void {
    if ((this.known.get(seq)?.id ?? id) === id) return;
    this.known = new KnownMessages();
    this.latest = { seq, revision: 0 };
    this.revision = 0;
  }

  /** The newest message alone does not do: it may have come live, after others were missed. */
  private lacksLatest(): boolean {
    return [this.latest.seq, this.latest.seq - 1].some((seq) => seq > 0 && !this.known.get(seq));
  }

  /** Fetches again the newest page and what is being read, and forgets the rest. */
  private async replaceStale(): Promise<void> {
    const { seq: lastSeq, revision } = this.latest;
    const reading = this.known.runAround(this.anchorSeq ?? 0).map(({ seq }) => seq);
    const pageEnds = new Set(
      [lastSeq, ...reading].map((seq) => seq + ((lastSeq - seq) % MESSAGE_PAGE_SIZE)),
    );
    const pages = await Promise.all([...pageEnds].map(this.surroundings.fetchPage));
    this.known.replace(pages.flat(), lastSeq);
    this.revision = revision;
  }

  private publish(outcome?: Partial<ThreadView>): void {
    this.redraw(outcome);
    const messages = this.known.runAround(this.known.newestSeq).slice(-MESSAGE_PAGE_SIZE);
    this.surroundings.save({ revision: this.revision, messages });
  }

  private redraw(outcome?: Partial<ThreadView>): void {
    const { known, latest } = this;
    latest.seq = Math.max(latest.seq, known.newestSeq);
    if (this.anchorSeq !== undefined && !known.get(this.anchorSeq))
      this.anchorSeq = known.newestSeq;
    const run = known.runAround(this.anchorSeq ?? known.newestSeq);
    const endSeq = run.at(-1)?.seq ?? 0;
    const before = this.view.getState();
    const view = {
      ...before,
      ...outcome,
      messages: shallow(before.messages, run) ? before.messages : run,
      hasOlder: (run[0]?.seq ?? 1) > 1,
      hasNewer: endSeq < latest.seq,
      isLatest: endSeq === known.newestSeq,
    };
    if (!shallow(before, view)) this.view.setState(view, true);
  }
}
