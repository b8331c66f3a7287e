import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { zErrorCode } from '@api/generated/zod.gen';
import { resources } from '@assets/locale';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX = /_(zero|one|many|other)$/;

function flattenMessages(node, prefix) {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

/** Returns `[namespace:key, text]` for each message of `language`. */
function listMessages(language) {
  return Object.entries(resources[language]).flatMap(([namespace, messages]) =>
    flattenMessages(messages, `${namespace}:`),
  );
}

const listMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listMessages(language).map(([key, text]) => [
      key,
      new Set(listMatches(text, /{{(\w+)/g)),
    ]),
  );
}

const sourceTexts = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(fileName => fileName.endsWith('.js'))
  .map(fileName => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'));

/** Returns each match of `pattern` in src/ as a key, in the file's namespace unless it names one. */
function listSourceKeys(pattern) {
  return sourceTexts.flatMap(sourceText => {
    const namespace =
      sourceText.match(/useTranslation\('(\w+)'/)?.[1] ?? 'common';
    return listMatches(sourceText, pattern).map(key =>
      key.includes(':') ? key : `${namespace}:${key}`,
    );
  });
}

const definedKeys = listMessages('en').map(([key]) =>
  key.replace(PLURAL_SUFFIX, ''),
);

test('Spanish has the keys and placeholders of English', () => {
  expect(getPlaceholdersByKey('es')).toEqual(getPlaceholdersByKey('en'));
});

test('every key that the source passes to t() is defined', () => {
  const requestedKeys = listSourceKeys(/\bt\(\s*'([^']+)'/g);

  expect(requestedKeys.filter(key => !definedKeys.includes(key))).toEqual([]);
});

test('every defined key is used', () => {
  const literalKeys = listSourceKeys(/['"]([\w.:]+)['"]/g);
  const templatePrefixes = listSourceKeys(/`([\w.:]+[.:])\${/g);

  const unusedKeys = definedKeys.filter(
    key =>
      !literalKeys.includes(key) &&
      !templatePrefixes.some(prefix => key.startsWith(prefix)),
  );

  expect(unusedKeys).toEqual([]);
});

test('every error code of the API has wording', () => {
  expect(Object.keys(resources.en.errors)).toEqual(
    expect.arrayContaining(zErrorCode.options),
  );
});
