/**
 * `phrases` are comma-separated regular expressions, in lower case and without
 * accents. A positive `weight` is evidence for the clinician, and a negative one
 * for the patient.
 */
function defineCue(weight, phrases) {
  const alternatives = phrases.split(/,\s+/).join('|');
  return { weight, pattern: new RegExp(`\\b(?:${alternatives})\\b`, 'g') };
}

const ENGLISH_CUES = [
  // Addressing the patient and taking a history.
  defineCue(2.5, 'your, yourself, sir, madam'),
  defineCue(1.5, '(?<!thank )you(?! know)'),
  defineCue(
    1.5,
    '(?:do|did|have|are|were) you, tell me, you (?:said|mentioned)',
  ),
  defineCue(0.5, 'any, anything, anyone, how, what'),
  // Explaining and planning.
  defineCue(0.5, "we(?! were), us, let's, need, please, help, try"),
  defineCue(1.5, "i(?:'m| am) (?:going to|gonna), i'll, i will, i'd like"),
  defineCue(
    2,
    '^(?:please )?(?:take|stop|start|continue|keep|avoid|call|come back)',
  ),
  defineCue(
    2.5,
    `recommend, suggest, advise, prescribe, examine, examination, assess, refer,
    sounds like, (?:want|like) you to, let me, sorry to hear`,
  ),
  defineCue(
    1,
    `symptoms?, history, infection, treatment, prescription, dose, tests?, results?,
    important, likely, make sure, follow up, such as, for example`,
  ),
  defineCue(1.5, 'okay, ok, all right, alright, great'),
  // Describing oneself and answering.
  defineCue(-2.5, 'my, myself'),
  defineCue(-0.75, 'i'),
  defineCue(-3.5, '(?:should|will|do|am) i, can i (?:still|go|take|eat|drive)'),
  defineCue(
    -1,
    "i've, i (?:feel|felt|had|was|get|got|take|took|haven't|didn't|can't|guess)",
  ),
  defineCue(-0.5, 'was, been, started, just, really, like, kind of, a bit'),
  defineCue(-1, 'hurts, feels, thanks, doctor(?=[.,?!])'),
  defineCue(-1, '^(?:yes|yeah|yep|no|nope|not really|well|oh)'),
];

const SPANISH_CUES = [
  // Addressing the patient and taking a history.
  defineCue(2, 'su, sus, senor, senora, digame, cuenteme'),
  defineCue(
    1,
    'usted, le, tiene, siente, toma, puede, ha (?:tenido|notado|sentido)',
  ),
  defineCue(1, 'algun, alguna, cuanto, cuantos, cuantas, desde cuando'),
  // Explaining and planning.
  defineCue(1, '\\w+[ae]mos, necesita, debe, por favor'),
  defineCue(
    2.5,
    `recomiendo, sugiero, recetar\\w*, examinar\\w*, revisar\\w*, quiero que, le voy a,
    tome, siga, deje, evite, vaya, venga, regrese, respire, llame, llamenos`,
  ),
  defineCue(
    1,
    `sintomas?, antecedentes, infeccion, tratamiento, receta, dosis, analisis,
    resultados?, importante, probable, seguimiento, por ejemplo`,
  ),
  defineCue(1, 'de acuerdo, perfecto, muy bien'),
  // Describing oneself and answering.
  defineCue(-2, 'mi, mis, doctor, doctora'),
  defineCue(-1, 'yo, me, he, soy, estoy, tengo, tuve, siento, tomo, puedo'),
  defineCue(-1, '^(?:si|no|pues)'),
];

/** In any other language, only questions and turn-taking are used. */
export const SPEAKER_CUES = { en: ENGLISH_CUES, es: SPANISH_CUES };
