const shortFor = (word: string, ...meanings: string[]): string =>
  `${word} | contr Short for ${meanings.map((meaning) => `"${meaning}"`).join(' or ')}`;

const singular = ['he', 'she', 'it', 'that', 'there', 'here', 'who', 'what', 'where', 'when', 'why', 'how'];
const plural = ['you', 'we', 'they', 'who', 'what'];
const everyone = [...new Set(['I', ...singular, ...plural])];
const modals = ['could', 'should', 'would', 'might', 'must'];
const negatable = [
  'is',
  'are',
  'was',
  'were',
  'do',
  'does',
  'did',
  'has',
  'have',
  'had',
  'need',
  'dare',
  'ought',
];

export const contractions = [
  ...singular.map((word) => shortFor(`${word}'s`, `${word} is`, `${word} has`)),
  ...plural.map((word) => shortFor(`${word}'re`, `${word} are`)),
  ...['I', 'there', ...plural, ...modals].map((word) => shortFor(`${word.toLowerCase()}'ve`, `${word} have`)),
  ...everyone.map((word) => shortFor(`${word.toLowerCase()}'ll`, `${word} will`)),
  ...everyone.map((word) =>
    shortFor(
      `${word.toLowerCase()}'d`,
      `${word} would`,
      `${word} ${/^(wh[aey]|how)/.test(word) ? 'did' : 'had'}`,
    ),
  ),
  ...[...negatable, ...modals].map((word) => shortFor(`${word}n't`, `${word} not`)),
  shortFor("i'm", 'I am'),
  shortFor("can't", 'cannot'),
  shortFor("won't", 'will not'),
  shortFor("shan't", 'shall not'),
  shortFor("ain't", 'am not', 'is not', 'are not'),
  shortFor("let's", 'let us'),
  shortFor("ma'am", 'madam'),
  shortFor("y'all", 'you all'),
  shortFor("'tis", 'it is'),
  shortFor("'twas", 'it was'),
  shortFor("'til", 'until'),
  shortFor("ne'er", 'never'),
  shortFor("o'er", 'over'),
].join('\n');
