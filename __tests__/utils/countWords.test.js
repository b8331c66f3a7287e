import { countWords } from '@utils/countWords';

import wordCountCases from '../../server/testdata/word-count-cases.json';

test.each(wordCountCases)(
  'counts as the server does: $name',
  ({ text, expectedWordCount }) => {
    expect(countWords(text)).toBe(expectedWordCount);
  },
);
