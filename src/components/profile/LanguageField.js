import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Field from '@components/ui/Field';
import Icon from '@components/ui/Icon';
import Text from '@components/ui/Text';
import Touchable from '@components/ui/Touchable';
import { useInputBoxStyle } from '@components/ui/useInputBoxStyle';
import { spacing } from '@theme';
import { getLanguageName } from '@utils/languageTags';
import LanguageSheet from './LanguageSheet';

export default function LanguageField({ label, hint, value, onChange }) {
  const { i18n } = useTranslation();
  const getBoxStyle = useInputBoxStyle();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const languageName = getLanguageName(value, i18n.language);

  return (
    <Field label={label} hint={hint}>
      <Touchable
        aria-label={`${label}: ${languageName}`}
        onPress={() => setIsSheetVisible(true)}
        style={[getBoxStyle(), styles.box]}
      >
        <Text style={styles.value}>{languageName}</Text>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
      <LanguageSheet
        isVisible={isSheetVisible}
        title={label}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  value: { flex: 1 },
});
