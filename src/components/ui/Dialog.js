import { ScrollView, View } from 'react-native';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useOverlay } from '@hooks/useOverlay';
import { createThemedStyles, radii, spacing } from '@theme';
import Backdrop from './Backdrop';
import Button from './Button';
import Text from './Text';

/** Shown while mounted. Each of `actions` holds the props of a `Button`. Without `onDismiss`, only an action closes it. */
export default function Dialog({ title, message, actions, onDismiss }) {
  const styles = useStyles();
  useAnnouncement(title);

  useOverlay(
    <Backdrop onDismiss={onDismiss} style={styles.backdrop}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.textArea}
          contentContainerStyle={styles.text}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="textMuted">{message}</Text> : null}
        </ScrollView>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.actions}
        >
          {actions.map(action => (
            <Button key={action.label} {...action} />
          ))}
        </ScrollView>
      </View>
    </Backdrop>,
  );

  return null;
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  // When the dialog does not fit, the text shrinks and scrolls before the actions do.
  textArea: { flexShrink: 1000, minHeight: 72 },
  text: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: spacing.md },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
}));
