import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useOverlay } from '../../contexts/OverlayContext';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Asks before a form with unsaved input is left. The result leaves without asking, after a save. */
export function useDiscardGuard(hasInput: boolean, onDiscard?: () => unknown) {
  const navigation = useNavigation();
  const overlay = useOverlay();
  const saved = useRef(false);

  usePreventRemove(hasInput, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    const discard = () => {
      onDiscard?.();
      overlay.close();
      navigation.dispatch(data.action);
    };
    overlay.open(
      <Sheet
        title="Leave without saving?"
        actions={
          <>
            <Button label="Keep editing" onPress={overlay.close} />
            <Button kind="danger" label="Discard" onPress={discard} />
          </>
        }
      >
        <Text muted>What you entered here will be lost.</Text>
      </Sheet>,
    );
  });

  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
