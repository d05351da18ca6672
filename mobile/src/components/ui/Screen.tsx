import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/constants/tokens';

import { joinClassNames } from './joinClassNames';
import { KeyboardAwareScrollView, KeyboardInsetView } from './KeyboardAwareScrollView';
import { BottomPaddingContext, TabChromeContext } from './screenContexts';
import { SurfaceContext, type Surface } from './surface';
import { usePullToRefresh } from './usePullToRefresh';

interface ScreenProps {
  /** Stays at the top: a header, and any search field or filters. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard: an `ActionBar`. */
  footer?: ReactNode;
  /** `scroll` and `fixed` pad and space the children. `list` leaves that to a `List` child. */
  layout?: 'scroll' | 'fixed' | 'list';
  surface?: Surface;
  /** Pull to refresh, for the `scroll` layout. */
  onRefresh?: () => Promise<unknown>;
  /** A new value remounts the content of the `scroll` layout, which returns it to the top. */
  scrollKey?: string;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  layout = 'scroll',
  surface = 'light',
  onRefresh,
  scrollKey,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const tabChrome = useContext(TabChromeContext);
  const refreshProps = usePullToRefresh(onRefresh);
  const bottomInset = tabChrome?.tabBarHeight ?? insets.bottom;
  const bottomPadding = sizes.gutter + (footer ? 0 : bottomInset);
  return (
    <SurfaceContext value={surface}>
      <View
        className={joinClassNames(
          'flex-1',
          surface === 'light' ? 'bg-background' : 'bg-surfaceInverse',
        )}
      >
        {surface === 'inverse' && <LightStatusBar />}
        <KeyboardInsetView>
          <View className="gap-3 px-gutter pb-3" style={{ paddingTop: insets.top + 12 }}>
            {tabChrome?.banner}
            {header}
          </View>
          <BottomPaddingContext value={bottomPadding}>
            {layout === 'scroll' && (
              <KeyboardAwareScrollView
                key={scrollKey}
                bottomPadding={bottomPadding}
                refreshControl={refreshProps && <RefreshControl {...refreshProps} />}
              >
                {children}
              </KeyboardAwareScrollView>
            )}
            {layout === 'fixed' && (
              <View className="flex-1 gap-3 px-gutter" style={{ paddingBottom: bottomPadding }}>
                {children}
              </View>
            )}
            {layout === 'list' && <View className="flex-1">{children}</View>}
          </BottomPaddingContext>
          {footer && <View style={{ paddingBottom: bottomInset }}>{footer}</View>}
        </KeyboardInsetView>
      </View>
    </SurfaceContext>
  );
}

/** A covered screen stays mounted, so it must release the status bar. */
function LightStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}
