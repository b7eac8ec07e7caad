import { randomUUID } from 'node:crypto';
import type { Partnership } from '@turnabout/shared';
import { APPS } from '../cast/apps';
import { GUEST } from '../cast/people';
import type { Actor } from '../client/actor';
import { earlier, type Props } from './props';
import { at, type Scene } from './scene';
import type { Part, Remark, SwapScript } from './swap-script';

const USUAL_SITTING = at(18, 5);
const REJECTION = 'This is your home screen. Please send one from inside the app.';

/** Turns a script into scenes. A sitting is kept shorter than an access token's life. */
export function swapScenes(props: Props, script: SwapScript): Scene[] {
  const { asker, asked, startedDaysAgo, sitting = USUAL_SITTING, talk = [], leaving } = script;
  const views = new Map<Part, Partnership>();
  const viewOf = (part: Part) => earlier(views.get(part), `the swap of ${APPS[part.app].name}`);
  const params = () => ({ id: viewOf(asker).id });
  const scene = (day: number, minutesIn: number, play: Scene['play']): Scene => ({
    daysAgo: startedDaysAgo - day + 1,
    minute: sitting + minutesIn,
    play,
  });

  function testing(part: Part, other: Part): Scene[] {
    const [tester, owner] = [props.ownerOf(part.app), props.ownerOf(other.app)];
    const proofs = new Map<number, Awaited<ReturnType<Actor['sendProof']>>>();
    const review = (day: number, reason?: string) =>
      owner.review(earlier(proofs.get(day), `day ${day}’s evidence`).id, reason);

    const gettingIn = scene(1, 2, async () => {
      const swap = viewOf(part);
      if ([tester.handle, owner.handle].includes(GUEST)) {
        await tester.askToBeLetIn(swap);
        if (swap.partnerApp.admission === 'email_list') await owner.addTester(swap);
      }
      await tester.install(swap);
      if (!part.isUnsure) await tester.promiseToStay(swap.id);
    });

    const days = part.days.split('').flatMap((mark, index) => {
      const day = index + 1;
      const isRejected = 'rf'.includes(mark);
      const send = scene(day, 3, async () => {
        const reused = mark === 'c' ? proofs.get(day - 2)?.files[0] : undefined;
        proofs.set(
          day,
          await tester.sendProof(viewOf(part), day, { showsLauncher: isRejected, reused }),
        );
      });
      const judge = scene(day, 5, () => review(day, isRejected ? REJECTION : undefined));
      const fix = scene(day, 7, async () => {
        proofs.set(day, await tester.sendProof(viewOf(part), day, { isSecondTry: true }));
        await review(day);
      });

      if (mark === '-') return [];
      if ('sc'.includes(mark)) return [send];
      return mark === 'f' ? [send, judge, fix] : [send, judge];
    });
    return [gettingIn, ...days];
  }

  let lastSaid: string | undefined;
  async function say({ from, text, tag, quotes, staysUnread }: Remark): Promise<void> {
    const partnershipId = params().id;
    const listener = props.ownerOf(APPS[asker.app].owner === from ? asked.app : asker.app);
    const replyTo = quotes && { kind: 'message' as const, id: earlier(lastSaid, 'a message') };
    lastSaid = await props
      .actor(from)
      .line.say({ partnershipId, clientId: randomUUID(), text, tag, replyTo });
    if (!staysUnread) await listener.line.signal('read', partnershipId);
  }

  const scenes = [
    scene(1, 0, async () =>
      views.set(asker, await props.request(asker.app, asked.app, script.note)),
    ),
    scene(1, 1, async () =>
      views.set(asked, await props.ownerOf(asked.app).api.acceptRequest({ params: params() })),
    ),
    ...testing(asker, asked),
    ...testing(asked, asker),
    ...talk.map((remark) => {
      const turn = talk.filter(({ day }) => day === remark.day).indexOf(remark);
      return scene(remark.day, 8 + turn * 2, () => say(remark));
    }),
  ];
  if (leaving) {
    const { day, who, reason } = leaving;
    scenes.push(
      scene(day, 13, () =>
        props.actor(who).api.leavePartnership({ params: params(), body: { reason } }),
      ),
    );
  }
  return scenes;
}
