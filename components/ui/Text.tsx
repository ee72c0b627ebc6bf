import { Text as NativeText, type TextProps } from 'react-native';

import { useIsPinned } from './Pinned';
import { colours, PINNED_MAX_SCALE, typeStyles } from './theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeStyles;
  colour?: string;
  muted?: boolean;
  centre?: boolean;
}

export function Text({ variant = 'body', colour, muted, centre, style, ...props }: Props) {
  const { maxScale, ...face } = typeStyles[variant];
  const color = colour ?? (muted ? colours.muted : colours.text);
  return (
    <NativeText
      maxFontSizeMultiplier={useIsPinned() ? Math.min(maxScale, PINNED_MAX_SCALE) : maxScale}
      {...props}
      style={[
        face,
        { color, textAlign: centre ? 'center' : 'left', flexShrink: 1, maxWidth: '100%' },
        style,
      ]}
    />
  );
}
