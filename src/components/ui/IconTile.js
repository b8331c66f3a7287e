import { StyleSheet, View } from 'react-native';
import { tones, useTheme } from '@theme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'info', size = 36 }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
