import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colours, corners, inRow, space, tones, typeStyles } from './theme/tokens';

interface LabelledProps {
  label?: string;
  hint?: string;
  error?: Error;
  children: ReactNode;
}

/** The error goes above the control, where the keyboard cannot hide it. */
export function Labelled({ label, hint, error, children }: LabelledProps) {
  return (
    <View style={styles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      {error && (
        <Text role="alert" variant="small" colour={tones.danger.ink}>
          {error.message}
        </Text>
      )}
      {children}
      {hint ? (
        <Text variant="small" muted>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export interface FieldProps extends Omit<TextInputProps, 'style'>, Omit<LabelledProps, 'children'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
}

export function Field({
  ref,
  label,
  hint,
  error,
  icon,
  trailing,
  onChangeText,
  ...props
}: FieldProps) {
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const [corrected, setCorrected] = useState<Error>();
  const shownError = error === corrected ? undefined : error;
  useImperativeHandle(ref, () => input.current!);
  // Focus scrolls the field into view, which a long form needs.
  useEffect(() => {
    if (error) input.current?.focus();
  }, [error]);

  // A labelled field is in a form, which scrolls. The reply box has no label, and is not.
  const growsWithText = props.multiline && label !== undefined;
  const borderColor = shownError ? tones.danger.ink : focused ? colours.accent : colours.high;
  return (
    <Labelled label={label} hint={hint} error={shownError}>
      <View style={[styles.box, { borderColor }]}>
        {icon && <Icon name={icon} size={20} colour={colours.muted} />}
        <TextInput
          ref={input}
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colours.muted}
          selectionColor={colours.accent}
          maxFontSizeMultiplier={typeStyles.body.maxScale}
          // iOS brings the caret above the keyboard only in a field that does not itself scroll.
          scrollEnabled={!growsWithText}
          {...props}
          onChangeText={(text) => {
            setCorrected(error);
            onChangeText?.(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            props.multiline && [styles.lines, growsWithText ? styles.tall : styles.capped],
          ]}
        />
        {trailing}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    ...inRow,
    gap: 10,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: corners.input,
    backgroundColor: colours.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingRight: space.sm,
    fontFamily: typeStyles.body.fontFamily,
    fontSize: typeStyles.body.fontSize,
    color: colours.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  capped: { maxHeight: 160 },
  lines: { paddingVertical: 14, textAlignVertical: 'top' },
  tall: { minHeight: 104 },
});
