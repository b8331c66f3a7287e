/** Returns those of `languages` that `recognizer` can transcribe now. */
export async function filterAvailableLanguages(recognizer, languages) {
  const availability = await Promise.all(
    languages.map(language => recognizer.isLanguageAvailable(language)),
  );
  return languages.filter((_, index) => availability[index]);
}
