import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsCovered } from '../../contexts/OverlayContext';
import { useKeyboardIsOpen } from '../../hooks/useKeyboardIsOpen';
import { SyncBadge } from '../sync/SyncBadge';
import { TrackingMark } from '../tracking/TrackingMark';
import { Button } from '../ui/Button';
import { Header, type HeaderProps } from '../ui/Header';
import { Pinned } from '../ui/Pinned';
import { useBottomMargin, useDockClearance } from '../ui/TabDock';
import { colours, column, gradients, sizes, space } from '../ui/theme/tokens';
import { Toast } from '../ui/Toast';
import { StatusStrips } from './StatusStrips';

const ADD_BUTTON_ROOM = sizes.main + space.snug;

export const contentStyle = { ...column, flexGrow: 1, gap: space.snug, padding: space.md };

/** For a tab's list, whose last row must scroll clear of the dock and the + button. */
export const useListStyle = () => [
  contentStyle,
  { paddingBottom: useDockClearance() + ADD_BUTTON_ROOM },
];

function ToastIfInFront(props: ComponentProps<typeof Toast>) {
  const [isFocused, isCovered] = [useIsFocused(), useIsCovered()];
  return isFocused && !isCovered ? <Toast {...props} /> : null;
}

interface Props extends Pick<HeaderProps, 'title' | 'subtitle' | 'action'> {
  children: ReactNode;
  back?: boolean;
  /** The content does its own scrolling and padding. */
  bare?: boolean;
  /** The phone is in a customer's hands, so it shows none of the driver's warnings and news. */
  forCustomer?: boolean;
  /** Stays at the bottom, within reach of the thumb. */
  footer?: ReactNode;
  /** The content scrolls back to its top when this changes, because there is news there. */
  news?: string;
  /** The + button. */
  add?: { label: string; onPress(): void };
}

/** The frame of every signed-in screen. */
export function Screen({ children, back, bare, forCustomer, footer, news, add, ...header }: Props) {
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isTyping = useKeyboardIsOpen();
  const [aboveDock, aboveEdge] = [useDockClearance(), useBottomMargin()];
  const bottom = isTab ? aboveDock : aboveEdge;
  const content = useRef<ScrollView>(null);
  useEffect(() => {
    if (news) content.current?.scrollTo({ y: 0, animated: false });
  }, [news]);

  return (
    <LinearGradient {...gradients.ground} style={styles.fill}>
      <Pinned style={styles.header}>
        <Header
          action={isTab && <SyncBadge />}
          {...header}
          compact={isTyping}
          status={<TrackingMark />}
          onBack={back ? navigation.goBack : undefined}
        />
      </Pinned>
      {!isTyping && !forCustomer && (
        <ScrollView style={styles.strips}>
          <Pinned>
            <StatusStrips />
          </Pinned>
        </ScrollView>
      )}
      <View style={styles.fill}>
        {bare ? (
          children
        ) : (
          <ScrollView
            ref={content}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentStyle, !footer && { paddingBottom: bottom }]}
          >
            {children}
          </ScrollView>
        )}
        {add && <Button round icon="add" {...add} style={[styles.add, { bottom }]} />}
        {!forCustomer && (
          <ToastIfInFront
            style={{ bottom: footer ? space.sm : bottom, marginRight: add ? ADD_BUTTON_ROOM : 0 }}
          />
        )}
      </View>
      {footer && (
        <Pinned style={[styles.footer, { paddingBottom: isTyping ? space.sm : bottom }]}>
          {footer}
        </Pinned>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { zIndex: 1 },
  // However many warnings there are, they leave room to work.
  strips: { zIndex: 1, flexGrow: 0, maxHeight: '28%' },
  footer: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.snug,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
  },
  add: { position: 'absolute', right: space.md },
});
