import { Text as NativeText, type TextProps } from 'react-native';

import { colours, typeStyles } from './theme/tokens';

/** Large type needs less help from the system's text size than small type does. */
const LARGEST_SCALED_SIZE = 32;

interface Props extends TextProps {
  variant?: keyof typeof typeStyles;
  colour?: string;
  muted?: boolean;
  centre?: boolean;
}

export function Text({ variant = 'body', colour, muted, centre, style, ...props }: Props) {
  const face = typeStyles[variant];
  const color = colour ?? (muted ? colours.muted : colours.text);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1.1, LARGEST_SCALED_SIZE / face.fontSize)}
      {...props}
      style={[
        face,
        { color, textAlign: centre ? 'center' : 'left', flexShrink: 1, maxWidth: '100%' },
        style,
      ]}
    />
  );
}
