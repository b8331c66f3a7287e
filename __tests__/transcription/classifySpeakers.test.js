import { classifySpeakers } from '@transcription/classifySpeakers';

import { SCRIPTED_VISIT } from '../../dev/speech/scriptedVisit';

test.each([
  ['en', 'How long have you had the cough?', 'clinician'],
  ['en', "I'm going to listen to your lungs.", 'clinician'],
  ['en', 'Take one tablet with food.', 'clinician'],
  ['en', 'I’ve had pain in my back since Monday.', 'patient'],
  ['en', 'Should I stop the aspirin?', 'patient'],
  ['es', '¿Desde cuándo tiene la tos?', 'clinician'],
  ['es', 'Le voy a recetar un antibiótico.', 'clinician'],
  ['es-MX', 'Me duele la espalda desde el lunes.', 'patient'],
  ['ES', 'Doctora, ¿puedo comer antes?', 'patient'],
])('in %s, attributes "%s" to the %s', (language, text, expectedSpeaker) => {
  expect(classifySpeakers({ texts: [text], language })).toEqual([
    expectedSpeaker,
  ]);
});

test.each(['en', 'es'])('labels the scripted visit in %s', language => {
  const texts = SCRIPTED_VISIT.map(line => line[language]);

  expect(classifySpeakers({ texts, language })).toEqual(
    SCRIPTED_VISIT.map(({ speaker }) => speaker),
  );
});

test.each([
  ['clinician', 'patient'],
  ['patient', 'clinician'],
])(
  "attributes the answer to the %s's question to the %s",
  (speaker, expectedSpeaker) => {
    const previousSegment = { speaker, text: 'For how long?' };

    expect(
      classifySpeakers({
        texts: ['Three days.'],
        language: 'en',
        previousSegment,
      }),
    ).toEqual([expectedSpeaker]);
  },
);

test('attributes a sentence with no cue to the speaker of the previous statement', () => {
  const texts = ['My whole arm hurts.', 'On the left side.'];

  expect(classifySpeakers({ texts, language: 'en' })).toEqual([
    'patient',
    'patient',
  ]);
});

test('uses questions and turn-taking in a language with no cues', () => {
  const texts = ['Avez-vous de la fièvre ?', 'Depuis hier.'];

  expect(classifySpeakers({ texts, language: 'fr' })).toEqual([
    'clinician',
    'patient',
  ]);
});
