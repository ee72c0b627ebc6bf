import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { centred, colours, tones, type Tone } from './theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap | 'skip';

// A builder's skip from the side, with three ribs cut out. Ionicons has none.
const SKIP =
  'M4.5 6h15L24 10l-4.6 8.5H4.6L0 10zM11.2 9v6.5h1.6V9zM6 9l1.3 6.5h1.6L7.6 9zM16.4 9l-1.3 6.5h1.6L18 9z';

export function Icon({
  name,
  size = 22,
  colour = colours.text,
}: {
  name: IconName;
  size?: number;
  colour?: string;
}) {
  return (
    <View aria-hidden>
      {name === 'skip' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={SKIP} fill={colour} fillRule="evenodd" />
        </Svg>
      ) : (
        <Ionicons name={name} size={size} color={colour} />
      )}
    </View>
  );
}

export function IconTile({
  name,
  tone = 'accent',
  size = 48,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { ink, wash } = tones[tone];
  return (
    <View
      style={{
        ...centred,
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor: wash,
      }}
    >
      <Icon name={name} size={Math.round(size * 0.54)} colour={ink} />
    </View>
  );
}
