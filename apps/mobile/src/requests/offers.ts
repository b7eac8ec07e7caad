import { TESTERS_NEEDED, type OwnApp } from '@turnabout/shared';
import { pairKeyOf, type Pair } from './moves';
import { peopleWho, type Tie } from './ties';

/** Whose app I am about to ask for, and perhaps with which of mine. */
export type Wanted = Omit<Pair, 'myApp'> & Partial<Pick<Pair, 'myApp'>>;

export const NOT_LOOKING = 'This app is not looking for partners now.';

const TAKEN = {
  requested: 'You have already asked with this app',
  partners: 'Already partners',
  incoming: 'They have asked to test this app',
};

/** Each of my apps as a choice in the request sheet. */
export const offersFor = ({ partner, partnerApp }: Wanted, myApps: OwnApp[], ties: Tie[]) =>
  myApps.map((myApp) => {
    const key = pairKeyOf({ myApp, partnerApp });
    const tie = ties.find((each) => each.standing && pairKeyOf(each) === key);
    const isTestedByThem = peopleWho(ties, myApp.id, 'partners').has(partner.id);
    const usual = isTestedByThem
      ? 'They already test this app, so it gains no tester'
      : `${myApp.testerCount} of ${TESTERS_NEEDED} testers`;
    return {
      myApp,
      /** Their request for this very swap, which can simply be accepted. */
      crossing: tie?.standing === 'incoming' ? tie : undefined,
      isTaken: tie !== undefined && tie.standing !== 'incoming',
      gainsTester: !isTestedByThem && myApp.testerCount < TESTERS_NEEDED,
      detail: tie?.standing ? TAKEN[tie.standing] : usual,
    };
  });

export type Offer = ReturnType<typeof offersFor>[number];

export const chooseOffer = (offers: Offer[], chosenAppId?: string): Offer | undefined => {
  const free = offers.filter(({ isTaken }) => !isTaken);
  return (
    free.find(({ myApp }) => myApp.id === chosenAppId) ??
    free.find(({ crossing }) => crossing) ??
    free.find(({ gainsTester }) => gainsTester) ??
    free[0]
  );
};
