import { StyleSheet, View } from 'react-native';

import { getTintBackground } from '@/constants/colors';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tint, size = 44 }: { icon: IconName; tint: string; size?: number }) {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: getTintBackground(tint) },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} tint={tint} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
