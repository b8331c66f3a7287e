import auth from './auth.json';
import common from './common.json';
import encounters from './encounters.json';
import errors from './errors.json';
import notes from './notes.json';
import profile from './profile.json';
import recording from './recording.json';
import settings from './settings.json';
import speechModels from './speechModels.json';
import transcript from './transcript.json';

export const en = {
  auth,
  common,
  encounters,
  errors,
  notes,
  profile,
  recording,
  settings,
  speechModels,
  transcript,
};
