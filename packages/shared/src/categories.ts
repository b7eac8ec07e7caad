import { z } from 'zod';

/** Google Play's app categories, with one for all games. */
export const CATEGORY_LABELS = {
  art_and_design: 'Art & Design',
  auto_and_vehicles: 'Auto & Vehicles',
  beauty: 'Beauty',
  books_and_reference: 'Books & Reference',
  business: 'Business',
  comics: 'Comics',
  communication: 'Communication',
  dating: 'Dating',
  education: 'Education',
  entertainment: 'Entertainment',
  events: 'Events',
  finance: 'Finance',
  food_and_drink: 'Food & Drink',
  games: 'Games',
  health_and_fitness: 'Health & Fitness',
  house_and_home: 'House & Home',
  libraries_and_demo: 'Libraries & Demo',
  lifestyle: 'Lifestyle',
  maps_and_navigation: 'Maps & Navigation',
  medical: 'Medical',
  music_and_audio: 'Music & Audio',
  news_and_magazines: 'News & Magazines',
  parenting: 'Parenting',
  personalization: 'Personalization',
  photography: 'Photography',
  productivity: 'Productivity',
  shopping: 'Shopping',
  social: 'Social',
  sports: 'Sports',
  tools: 'Tools',
  travel_and_local: 'Travel & Local',
  video_players_and_editors: 'Video Players & Editors',
  weather: 'Weather',
} as const;

export type Category = keyof typeof CATEGORY_LABELS;

export const CATEGORIES = Object.keys(CATEGORY_LABELS) as Category[];

export const categorySchema = z.enum(CATEGORIES, 'Choose a category.');
