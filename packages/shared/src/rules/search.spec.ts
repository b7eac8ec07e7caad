import { describe, expect, it } from 'vitest';
import { foldForSearch, searchWords } from './search';

describe('folding for search', () => {
  it.each([
    ['Crème BRÛLÉE', 'creme brulee'],
    ['Cre\u0300me', 'creme'],
    ['Smørrebrød på Ærø', 'smorrebrod pa aero'],
    ['Łódź, Þór, Œuvre, Đặng', 'lodz, thor, oeuvre, dang'],
    ['Straße STRAẞE', 'strasse strasse'],
    ['İstanbul ışık', 'istanbul isik'],
    ['ΟΔΌΣ', 'οδοσ'],
    ['Ёлка', 'елка'],
    ['مُـحَمَّد أحمد', 'محمد احمد'],
    ['שָׁלוֹם', 'שלום'],
    ['ｶﾚﾝﾀﾞｰ カレンダー', 'かれんだー かれんだー'],
    ['Ｗｉ‑Ｆｉ', 'wi-fi'],
    ['can’t', "can't"],
    ['wid\u00adget ❤️', 'widget ❤'],
  ])('reads %s as %s', (text, folded) => {
    expect(foldForSearch(text)).toBe(folded);
  });

  it.each([
    ['がっこう', 'かっこう'],
    ['किताब', 'कताब'],
    ['ข้าว', 'ขาว'],
  ])('keeps %s apart from %s', (one, other) => {
    expect(foldForSearch(one)).not.toBe(foldForSearch(other));
  });

  it('leaves Korean syllables whole', () => {
    expect(foldForSearch('한글')).not.toContain('하');
  });

  it('splits a search into its different words', () => {
    expect(searchWords('  Café\u3000crash CAFE 100% ')).toEqual(['cafe', 'crash', '100%']);
    expect(searchWords(' \u0301 ')).toEqual([]);
  });
});
