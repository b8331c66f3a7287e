import { splitSentences } from '@transcription/splitSentences';

test.each([
  [['Any chest pain? ', 'No.']],
  [['Take 2.5 mg. ', 'Call us.']],
  [['See Dr. Lee on Monday.']],
  [['It grew E. coli at 8 a.m. today.']],
  [['¿Le duele? ', 'Sí. ', '¿Dónde?']],
  [['She said "stop." ', 'I did']],
  [['你疼吗？', '不疼。']],
  [[]],
])('splits text into %j', expectedSentences => {
  expect(splitSentences(expectedSentences.join(''))).toEqual(expectedSentences);
});
