/** A word is left off if it contains another of these. */
const RUDE = (
  'anal anus arse ass bitch boob clit cock coon crap cum cunt damn dick dildo dyke fag fuc fuk gook homo jizz ' +
  'kike kkk nazi nigg paki penis piss porn prick pussy rape sex shag shit slag slut spic tit turd twat wank ' +
  'whore wog'
).split(' ');

export const LONGEST_RUDE_WORD = Math.max(...RUDE.map((word) => word.length));

const EITHER_WAY = new RegExp(
  `(?=${RUDE.flatMap((word) => [word, [...word].reverse().join('')]).join('|')})`,
  'gi',
);

/** Counts the English obscenities in a run of letters, read in either direction. */
export function rudeness(run: string): number {
  return run.match(EITHER_WAY)?.length ?? 0;
}
