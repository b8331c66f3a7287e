import { StyleSheet, View } from 'react-native';
import { fonts, sizes, spacing, useLayout } from '@theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/** A row of a `ListGroup`; a button when it has `onPress`. `children` go under the description. */
export default function ListRow({
  icon,
  tone,
  label,
  description,
  trailing,
  hasChevron = false,
  children,
  ...containerProps
}) {
  const { isNarrow } = useLayout();
  const isButton = Boolean(containerProps.onPress);
  const Container = isButton ? Touchable : View;
  const spokenText = description ? `${label}, ${description}` : label;

  return (
    <Container
      aria-label={isButton ? spokenText : undefined}
      style={styles.row}
      {...containerProps}
    >
      {icon && !isNarrow && <IconTile icon={icon} tone={tone} />}
      <View style={styles.content}>
        <Text
          color={tone === 'danger' ? 'danger' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
        {description ? (
          <Text variant="small" color="textMuted" align="left">
            {description}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
  label: { fontFamily: fonts.medium },
});
