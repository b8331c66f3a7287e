import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import TextField from '@components/ui/TextField';
import { normalizeText } from '@utils/text';

// A field of this height fits above the keyboard, and scrolls to its own cursor.
const WINDOW_HEIGHT_FRACTION = 0.22;

/** A field for `useAutosave`. It reads `initialText` once, so a pull never changes what is being typed. */
export default function LongTextField({
  initialText,
  autosave,
  blankError,
  ...fieldProps
}) {
  const { t } = useTranslation('transcript');
  const { height } = useWindowDimensions();
  const [text, setText] = useState(initialText);

  const handleChangeText = nextText => {
    setText(nextText);
    autosave.changeText(nextText);
  };

  return (
    <TextField
      multiline
      value={text}
      onChangeText={handleChangeText}
      hint={t('autosave.hint')}
      error={autosave.errorMessage ?? (normalizeText(text) ? null : blankError)}
      inputStyle={{ height: height * WINDOW_HEIGHT_FRACTION }}
      {...fieldProps}
    />
  );
}
