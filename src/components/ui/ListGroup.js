import { Children } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '@theme';
import Card from './Card';
import GroupTitle from './GroupTitle';
import Text from './Text';

/** A card of rows with a divider between each two, an optional `title` above and `footnote` below. */
export default function ListGroup({ title, footnote, children }) {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {title ? <GroupTitle>{title}</GroupTitle> : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
      {footnote ? (
        <Text variant="small" color="textMuted" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { gap: spacing.sm },
  card: { gap: 0, padding: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  footnote: { paddingHorizontal: spacing.xs },
}));
