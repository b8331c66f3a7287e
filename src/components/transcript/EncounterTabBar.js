import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import Icon from '@components/ui/Icon';
import Text from '@components/ui/Text';
import Touchable from '@components/ui/Touchable';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useColumnStyle,
} from '@theme';

const TAB_ICONS = {
  Transcript: 'forum-outline',
  Notes: 'file-document-outline',
};

/** Replaces the library's tab bar, whose fixed height clips large text. */
export default function EncounterTabBar({
  state,
  descriptors,
  navigation,
  insets,
  screenParams,
}) {
  const styles = useStyles();
  const columnStyle = useColumnStyle('form');

  // `initialRouteName` misses a return to the mounted screen, as after Resume and Stop.
  const selectTab = useEffectEvent(name => {
    if (name && name !== state.routes[state.index].name) {
      navigation.navigate(name);
    }
  });
  useEffect(() => {
    selectTab(screenParams.tab);
  }, [screenParams]);

  const renderTab = ({ key, name }, index) => {
    const { title } = descriptors[key].options;
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'textMuted';

    return (
      <Touchable
        key={key}
        role="tab"
        aria-label={title}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <View style={[styles.icon, isSelected && styles.selectedIcon]}>
          <Icon name={TAB_ICONS[name]} size={22} color={color} />
        </View>
        <Text
          variant="caption"
          color={color}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {title}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[columnStyle, styles.tabs]}>
        {state.routes.map(renderTab)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.control,
    paddingVertical: 6,
  },
  icon: {
    overflow: 'hidden',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  selectedIcon: { backgroundColor: colors.primaryTint },
}));
