import { StyleSheet, View } from 'react-native';
import Icon from '@components/ui/Icon';
import Text from '@components/ui/Text';
import { spacing } from '@theme';
import { getDirectionStyle } from '@utils/textDirection';

/** A statement in the note's language, above its review text in the clinician's. */
export default function StatementText({ statement, details: { note, user } }) {
  return (
    <View style={styles.statement}>
      <Text style={getDirectionStyle(statement.text, note.language)}>
        {statement.text}
      </Text>
      {statement.reviewText ? (
        <View style={styles.review}>
          <Icon
            name="translate"
            size={14}
            color="textMuted"
            style={styles.icon}
          />
          <Text
            variant="small"
            color="textMuted"
            style={[
              styles.reviewText,
              getDirectionStyle(statement.reviewText, user.outputLanguage),
            ]}
          >
            {statement.reviewText}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { gap: 2 },
  review: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 3 },
  reviewText: { flex: 1 },
});
