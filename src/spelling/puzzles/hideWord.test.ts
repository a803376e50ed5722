import { BLANK, clueFor, hideWord } from './hideWord';

test.each([
  ['en', 'harbour', 'Harbours are safe: the HARBOUR is calm.', '_ are safe: the _ is calm.'],
  ['en', 'a', 'A cat has a hat as well.', '_ cat has _ hat as well.'],
  ['en', 'I', 'It is what I think.', 'It is what _ think.'],
  ['en', 'the', 'The other thing is there.', '_ other thing is there.'],
  ['en', 'other', 'The other mother.', 'The _ mother.'],
  ['en', 'cat', 'Catch the cat.', 'Catch the _.'],
  ['en', 'run', 'He runs, and likes running.', 'He _, and likes _.'],
  ['en', 'try', 'She tried twice.', 'She _ twice.'],
  ['en', 'make', 'We are making tea.', 'We are _ tea.'],
  ['en', 'leaf', 'The leaves fell.', 'The _ fell.'],
  ['en', 'go', 'It goes well.', 'It _ well.'],
  ['en', 'big', 'Mine is bigger.', 'Mine is _.'],
  ['en', 'happy', 'He is unhappy.', 'He is _.'],
  ['en', 'child', 'The children play.', 'The _ play.'],
  ['en', 'dog', 'The dog’s bowl.', 'The _’s bowl.'],
  ['en', "don't", 'I don’t know.', 'I _ know.'],
  ['en', 'ice cream', 'Two ice-creams, no ice.', 'Two _, no ice.'],
  ['en', 'plant', 'It grows on our planet.', 'It grows on our planet.'],
  ['en', '$&', 'Type $& here.', 'Type _ here.'],
  ['es', 'árbol', 'Árboles y un árbol.', '_ y un _.'],
  ['es', 'cantar', 'Ella canta bien.', 'Ella _ bien.'],
  ['fr', 'arbre', "L'arbre est haut.", "L'_ est haut."],
  ['de', 'Haus', 'Das Baumhaus ist hoch.', 'Das _ ist hoch.'],
  ['tr', 'ılık', 'Ilık su iç.', '_ su iç.'],
  ['el', 'οδός', 'Η ΟΔΌΣ μας.', 'Η _ μας.'],
  ['ru', 'книга', 'Я читаю книгу.', 'Я читаю _.'],
  ['ar', 'كتاب', 'قرأت الْكِتَابَ أمس', 'قرأت _ أمس'],
  ['ar', 'مدرسة', 'هذه مدرستي', 'هذه _'],
  ['he', 'בית', 'הבית גדול', '_ גדול'],
  ['hi', 'लड़का', 'लड़के खेलते हैं', '_ खेलते हैं'],
  ['ko', '물', '물을 마셔요', '_ 마셔요'],
  ['ko', '먹다', '밥을 먹어요', '밥을 _'],
  ['zh', '苹果', '我喜欢吃苹果。', '我喜欢吃_。'],
  ['en', 'apple', '我喜欢apple。', '我喜欢_。'],
  ['ja', '食べる', 'パンを食べます。', 'パンを_ます。'],
  ['th', 'แมว', 'ฉันรักแมวมาก', 'ฉันรัก_มาก'],
])('%s: hides “%s” in “%s”', (tag, word, phrase, hidden) => {
  expect(hideWord(phrase, word, tag)).toBe(hidden.replaceAll('_', BLANK));
});

test('a phrase that is only its word gives no clue', () => {
  expect(clueFor({ text: 'stop', phrase: 'Stop, stop!' }, 'en')).toBeNull();
});
