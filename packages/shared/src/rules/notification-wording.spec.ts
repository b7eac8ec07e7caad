import { expect, it } from 'vitest';
import { wordingOf } from './notification-wording';

const message = (facts: object) =>
  wordingOf({
    type: 'message',
    count: 1,
    actor: { displayName: 'Bo' },
    myAppName: 'Fernlog',
    ...facts,
  });

it('names what has since been deleted', () => {
  expect(message({ actor: { displayName: null }, partnerAppName: null })).toEqual({
    title: 'Deleted user sent a message',
    body: 'About Deleted app and Fernlog.',
  });
});

it('cuts a long message between characters, and keeps it on one line', () => {
  expect(message({ excerpt: `a\n\n${'🌿'.repeat(500)}` }).body).toBe(`a ${'🌿'.repeat(118)}…`);
});

it('lets no name change the direction of the sentence', () => {
  const titleWith = (displayName: string) => message({ actor: { displayName } }).title;
  expect(titleWith('ليلى')).toBe('\u200eليلى\u200e sent a message');
  expect(titleWith('Bo\u202e')).toBe('Bo sent a message');
});
