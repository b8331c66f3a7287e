// Lengths count Unicode code points, as the server does.
export const MAX_PATIENT_LABEL_LENGTH = 60;
export const MAX_DISPLAY_NAME_LENGTH = 100;
export const MAX_REASON_LENGTH = 500;
export const MAX_SEGMENT_LENGTH = 4000;
export const MAX_SECTION_LENGTH = 20000;

export const MAX_SEGMENT_COUNT = 10000;
export const MAX_SPOKEN_LANGUAGE_COUNT = 4;
export const MIN_DRAFT_WORD_COUNT = 20;
