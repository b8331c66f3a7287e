import { useTranslation } from 'react-i18next';
import Icon from '@components/ui/Icon';
import ListGroup from '@components/ui/ListGroup';
import ListRow from '@components/ui/ListRow';
import Sheet from '@components/ui/Sheet';
import { LANGUAGES } from '@constants/languages';
import {
  findLanguage,
  getBaseLanguage,
  getLanguageName,
} from '@utils/languageTags';

const ALL_LANGUAGE_TAGS = LANGUAGES.map(({ tag }) => tag);

/** Offers one choice among `languages`. A choice calls `onClose()` and then `onSelect(tag)`. */
export default function LanguageSheet({
  isVisible,
  title,
  languages = ALL_LANGUAGE_TAGS,
  value,
  onSelect,
  onClose,
}) {
  const { i18n } = useTranslation();
  const selectedLanguage = value && getBaseLanguage(value);

  const handleSelect = tag => {
    onClose();
    onSelect(tag);
  };

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <ListGroup>
        {languages.map(tag => {
          const name = getLanguageName(tag, i18n.language);
          const nativeName = findLanguage(tag)?.nativeName;
          const isSelected = getBaseLanguage(tag) === selectedLanguage;

          return (
            <ListRow
              key={tag}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              label={name}
              description={nativeName === name ? null : nativeName}
              trailing={isSelected && <Icon name="check" color="primary" />}
              onPress={() => handleSelect(tag)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
