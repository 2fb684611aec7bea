import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { space, Text, useTheme } from '@/components/kit';

/** An envelope under a seal. */
function BrandMark({ size }: { size: number }) {
  const { primaryFill, onFill } = useTheme().colours;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={primaryFill} />
      <Rect x={12} y={18} width={40} height={29} rx={4} fill={onFill} />
      <Path d="M12 20 32 35 52 20" stroke={primaryFill} strokeWidth={2.5} fill="none" />
      <Circle cx={32} cy={34} r={6.5} fill={primaryFill} stroke={onFill} strokeWidth={2} />
    </Svg>
  );
}

export function Brand() {
  return (
    <View style={styles.brand}>
      <BrandMark size={32} />
      <Text variant="header">Sealpost</Text>
    </View>
  );
}

const styles = StyleSheet.create({ brand: { flexDirection: 'row', alignItems: 'center', gap: space.md } });
