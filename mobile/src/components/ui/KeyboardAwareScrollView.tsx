import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  TextInput,
  View,
  type HostInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Space kept above and below a revealed control, enough for its label and its error message. */
const CONTROL_MARGIN = 40;

const CONTENT_STYLE = { flexGrow: 1 };

const ScrollIntoViewContext = createContext<(control: HostInstance | null) => void>(() => {});

/** Returns a function that scrolls a control into the enclosing scroll view, if there is one. */
export function useScrollIntoView() {
  return useContext(ScrollIntoViewContext);
}

const OpenSheetCountContext = createContext<RefObject<number>>({ current: 0 });

/**
 * For a sheet: keeps the enclosing scroll view from following the sheet's focused input, which
 * React Native measures as if it were inside that view.
 */
export function useSuspendEnclosingScroll(): void {
  const openSheetCountRef = useContext(OpenSheetCountContext);
  useEffect(() => {
    openSheetCountRef.current += 1;
    return () => {
      openSheetCountRef.current -= 1;
    };
  }, [openSheetCountRef]);
}

/**
 * The height of a keyboard that was open before the mount, until it closes. `KeyboardAvoidingView`
 * reacts only to events, and Android sends none when the keyboard stays open from screen to screen.
 */
function useInitialKeyboardHeight(): number {
  const [height] = useState(() => (Platform.OS === 'android' && Keyboard.metrics()?.height) || 0);
  const [hasClosed, setHasClosed] = useState(false);
  useEffect(() => {
    if (height === 0) return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => setHasClosed(true));
    return () => subscription.remove();
  }, [height]);
  return hasClosed ? 0 : height;
}

/** Fills the window and shrinks above the keyboard, which covers the bottom safe area. */
export function KeyboardInsetView({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const initialKeyboardHeight = useInitialKeyboardHeight();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, marginBottom: initialKeyboardHeight }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface KeyboardAwareScrollViewProps {
  bottomPadding: number;
  refreshControl?: ScrollView['props']['refreshControl'];
  children: ReactNode;
}

/** Padded, scrolling content that keeps the focused input visible when the keyboard opens. */
export function KeyboardAwareScrollView({
  bottomPadding,
  refreshControl,
  children,
}: KeyboardAwareScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const openSheetCountRef = useRef(0);

  const scrollIntoView = useCallback((control: HostInstance | null) => {
    if (!contentRef.current) return;
    // The measurement fails, and nothing scrolls, for a control outside this view.
    control?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minimumOffset = top + height + CONTROL_MARGIN - viewport.current.height;
      const maximumOffset = Math.max(top - CONTROL_MARGIN, 0);
      scrollViewRef.current?.scrollTo({
        y: Math.min(Math.max(viewport.current.offset, minimumOffset), maximumOffset),
      });
    });
  }, []);

  const scrollToFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible() || openSheetCountRef.current > 0) return;
    scrollIntoView(TextInput.State.currentlyFocusedInput());
  }, [scrollIntoView]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className="grow gap-3 px-gutter"
        style={{ paddingBottom: bottomPadding }}
      >
        <ScrollIntoViewContext value={scrollIntoView}>
          <OpenSheetCountContext value={openSheetCountRef}>{children}</OpenSheetCountContext>
        </ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}
