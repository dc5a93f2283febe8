import { oneSlipFrom } from '@perron/domain/slips';
import { mayHoldSlip } from './words';

/** How far some typed words spell out a name. */
interface Cover {
  /** The typed words that are not part of it, in their order. */
  left: string[];
  /** Of its letters, from 0 to 1. */
  share: number;
  hasFirstWord: boolean;
  hasEveryWord: boolean;
  slips: number;
}

/** Gives each typed word, the longest first, another of the name's words. `forms` are from `wordForms`. */
export function cover(forms: string[][], typed: string[], forgiving: boolean): Cover {
  const typedLetters = forms.map(() => 0);
  const freeWord = (fits: (form: string) => boolean) =>
    forms.findIndex((own, at) => typedLetters[at] === 0 && own.some(fits));
  const left = [...typed];
  let slips = 0;

  for (const word of typed.toSorted((a, b) => b.length - a.length)) {
    let at = freeWord((form) => form === word);
    // An abbreviation is as good as the whole word, and words that were run together take several.
    let letters = at < 0 ? word.length : Math.max(word.length, forms[at][0].length);
    if (at < 0) at = freeWord((form) => form.startsWith(word));
    if (at < 0 && forgiving && mayHoldSlip(word)) {
      at = freeWord(oneSlipFrom(word, true));
      if (at >= 0) slips++;
    }
    if (at < 0) continue;
    left.splice(left.indexOf(word), 1);
    const end = forms[at].at(-1)?.startsWith(word) ? forms.length : at + 1;
    for (; letters > 0 && at < end; at++) {
      typedLetters[at] = Math.min(letters, forms[at][0].length);
      letters -= typedLetters[at];
    }
  }

  const sum = (counts: number[]) => counts.reduce((total, count) => total + count, 0);
  return {
    left,
    share: sum(typedLetters) / (sum(forms.map(([word]) => word.length)) || 1),
    hasFirstWord: typedLetters[0] > 0,
    hasEveryWord: !typedLetters.includes(0),
    slips,
  };
}
