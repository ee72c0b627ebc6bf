import { createContext, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

const PinnedContext = createContext(false);

export const useIsPinned = () => useContext(PinnedContext);

/** A part that stays in view, such as a header or a footer. Large system text enlarges it less. */
export function Pinned(props: ViewProps) {
  return (
    <PinnedContext value>
      <View testID="pinned" {...props} />
    </PinnedContext>
  );
}
