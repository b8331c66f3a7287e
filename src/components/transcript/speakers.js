export const SPEAKER_TONES = {
  clinician: 'info',
  patient: 'success',
  other: 'neutral',
};

export const SPEAKERS = Object.keys(SPEAKER_TONES);
