import { getBaseLanguage } from '@utils/languageTags';

function supportsLanguage(model, language) {
  return model.languages
    .map(getBaseLanguage)
    .includes(getBaseLanguage(language));
}

/** Returns the most specialized of `models` for `language`, or null. */
export function selectModel(models, language) {
  const [model] = models
    .filter(candidate => supportsLanguage(candidate, language))
    .sort(
      (first, second) =>
        first.languages.length - second.languages.length ||
        first.id.localeCompare(second.id),
    );
  return model ?? null;
}
