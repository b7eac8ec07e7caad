export interface Persona {
  name: string;
  bio: string;
  joinedDaysAgo: number;
  /** The days of a swap on which they send nothing, unless they are nudged. */
  skips?: number[];
}

export const PEOPLE = {
  noor: { name: 'Noor Rahman', bio: 'Forty house plants and one app.', joinedDaysAgo: 30 },
  imani: { name: 'Imani Okoro', bio: 'Sails at weekends, codes at night.', joinedDaysAgo: 30 },
  dewi: { name: 'Dewi Lestari', bio: 'Bookkeeper who learned Kotlin.', joinedDaysAgo: 30 },
  zofia: { name: 'Zofia Wrona', bio: 'Small puzzle games with no ads.', joinedDaysAgo: 30 },
  tomas: { name: 'Tomás Vidal', bio: 'Running coach, often on the road.', joinedDaysAgo: 30 },
  amara: { name: 'Amara Koné', bio: 'Physics teacher with a telescope.', joinedDaysAgo: 29 },
  bao: { name: 'Bao Tran', bio: 'Tests on a tablet and an e-reader.', joinedDaysAgo: 28 },
  luka: {
    name: 'Luka B.',
    bio: 'Student. Makes games between exams.',
    joinedDaysAgo: 26,
    skips: [3, 4, 5, 9, 12],
  },
  greta: { name: 'Greta Lindqvist', bio: 'Lives with five flatmates.', joinedDaysAgo: 20 },
  kwame: { name: 'Kwame Mensah', bio: 'Maps Accra, one route at a time.', joinedDaysAgo: 19 },
  sana: { name: 'Sana Patel', bio: 'Pharmacist. Always tries TalkBack.', joinedDaysAgo: 12 },
  haruka: {
    name: '佐藤 はるか',
    bio: '大阪の日本語教師です。English is fine too.',
    joinedDaysAgo: 9,
  },
  layla: {
    name: 'ليلى حداد',
    bio: 'Cook in Amman. Checks right-to-left layouts.',
    joinedDaysAgo: 8,
  },
  mateus: { name: 'Mateus Ferreira', bio: 'Flutter by day, bread by night.', joinedDaysAgo: 7 },
  maximiliana: {
    name: 'Maximiliana Featherstonehaugh-Ito',
    bio: 'Drummer. This is my first app.',
    joinedDaysAgo: 6,
  },
  jonas: { name: 'Jonas Østergaard', bio: 'Bike mechanic with a foldable.', joinedDaysAgo: 5 },
  elif: { name: 'Elif Yılmaz', bio: 'Wedding photographer in Izmir.', joinedDaysAgo: 4 },
  priya: { name: 'Priya Nair', bio: 'QA engineer. Expect steps to reproduce.', joinedDaysAgo: 3 },
  rosa: { name: 'Rosa Castillo', bio: 'Built this one-handed, at 3 am.', joinedDaysAgo: 2 },
  callum: { name: 'Callum Reid', bio: 'Goalkeeper and reluctant organiser.', joinedDaysAgo: 2 },
  oleh: {
    name: 'Oleh Marchenko',
    bio: 'Network installer. Owns six old phones.',
    joinedDaysAgo: 1,
  },
} satisfies Record<string, Persona>;

export type Handle = keyof typeof PEOPLE;

export const HANDLES = Object.keys(PEOPLE).filter((key): key is Handle => key in PEOPLE);

/** The account that is left for a visitor to sign in to. */
export const GUEST: Handle = 'noor';

export const emailOf = (handle: Handle) => `${handle}@sample.example.com`;
