/** A recording or speech model failure. The app chooses its wording from `code`. */
export class SpeechError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'SpeechError';
    this.code = code;
  }
}
