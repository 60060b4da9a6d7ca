import { readFileSync } from 'node:fs';

/** ARPAbet phones, for words that the US dictionary lacks or that British speakers say differently. */
const TRADE_PRONUNCIATIONS = `
nearside N IH R S AY D
offside AO F S AY D
windscreen W IH N D S K R IY N
headlamp HH EH D L AE M P
headlamps HH EH D L AE M P S
valance V AE L AH N S
diffuser D IH F Y UW Z ER
glovebox G L AH V B AA K S
footwell F UH T W EH L
scuffs S K AH F S
scuffing S K AH F IH NG
dinks D IH NG K S
dinged D IH NG D
creased K R IY S T
stoved S T OW V D
kerbed K ER B D
kerbing K ER B IH NG
corroding K ER OW D IH NG
overspray OW V ER S P R EY
discoloured D IH S K AH L ER D
misted M IH S T IH D
bonnet B AO N IH T
glass G L AA S
ns EH N EH S
nsf EH N EH S EH F
nsr EH N EH S AA R
os OW EH S
osf OW EH S EH F
osr OW EH S AA R
erm ER M`;

export function readPronunciations(dictionaryPath: string, words: Set<string>): Map<string, string[]> {
  const pronunciations = new Map<string, string[]>();
  const text = readFileSync(dictionaryPath, 'utf8') + TRADE_PRONUNCIATIONS;
  for (const [, word = '', phones = ''] of text.matchAll(/^([a-z']+)(?:\(\d+\))? (.+)$/gm)) {
    if (words.has(word)) pronunciations.set(word, [...(pronunciations.get(word) ?? []), phones]);
  }
  return pronunciations;
}

/** Most English accents sound an R only before a vowel, so "door" and "bumper" end without one. */
function createNonRhoticVariant(phones: string): string {
  return phones.replace(/ R(?! [AEIOU])/g, '').replace(/ ER(?=( Z)?$)/, ' AH');
}

export function formatDictionary(pronunciations: Map<string, string[]>): string {
  const lines = [...pronunciations].flatMap(([word, listedVariants]) => {
    const variants = new Set(listedVariants.flatMap((phones) => [phones, createNonRhoticVariant(phones)]));
    return [...variants].map((phones, index) => `${index === 0 ? word : `${word}(${index + 1})`} ${phones}\n`);
  });
  return lines.join('');
}
