import { NOTE_TYPES } from '@api/generated/noteTypes';
import { selectTranslation } from './selectTranslation';

function getNoteType(type) {
  return NOTE_TYPES.find(noteType => noteType.type === type);
}

export function getNoteTitle(type, languageTag) {
  return selectTranslation(getNoteType(type).titles, languageTag);
}
