import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { TextInput } from 'react-native';

import { Field } from '../ui/Field';

interface Props {
  query: string;
  onChange(query: string): void;
  /** Is offered the text at Enter, and says whether it took it as a chip. */
  onEnter(text: string): boolean;
}

/** Also where a keyboard-mode reader types, so after a chip it takes the focus back for the next. */
export function TaskSearch({ query, onChange, onEnter }: Props) {
  const input = useRef<TextInput>(null);
  const wantsFocus = useRef(true);
  useFocusEffect(
    useCallback(() => {
      if (wantsFocus.current) input.current?.focus();
      wantsFocus.current = false;
    }, []),
  );

  function submit(text: string) {
    wantsFocus.current = onEnter(text);
    if (!wantsFocus.current) return input.current?.blur();
    input.current?.clear();
    onChange('');
  }

  return (
    <Field
      ref={input}
      aria-label="Search tasks"
      icon="search"
      placeholder="Name, address, order, chip"
      autoCorrect={false}
      enterKeyHint="search"
      submitBehavior="submit"
      // The web build knows only the older name of the same setting.
      blurOnSubmit={false}
      value={query}
      onChangeText={onChange}
      onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
    />
  );
}
