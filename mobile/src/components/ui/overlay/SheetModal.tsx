import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Title } from '../Header';
import { IconButton } from '../IconButton';
import {
  KeyboardAwareScrollView,
  KeyboardInsetView,
  useSuspendEnclosingScroll,
} from '../KeyboardAwareScrollView';
import { SlideIn } from '../motion';
import { BottomPaddingContext } from '../screenContexts';
import { SurfaceContext } from '../surface';
import { useIsPresentable } from './useIsPresentable';

const CONTENT_BOTTOM_PADDING = 16;
const SLIDE_OFFSET = 240;

export interface SheetModalProps {
  title: string;
  label?: string;
  onClose: () => void;
  /** `scroll` fits the content. `list` is full height, for a `List` child. */
  layout?: 'scroll' | 'list';
  /** Stays under the title, such as a search field. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard: an `ActionBar`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The presentation of a sheet. `overlay` is drawn above it, in the same native window. */
export function SheetModal({
  title,
  label,
  onClose,
  layout = 'scroll',
  header,
  footer,
  overlay,
  children,
}: SheetModalProps & { overlay?: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isPresentable = useIsPresentable();
  useSuspendEnclosingScroll();
  // The keyboard of the screen below would cover the sheet's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  if (!isPresentable) return null;

  const sizeStyle = { flexShrink: 1, flexGrow: layout === 'list' ? 1 : 0 };
  return (
    // iOS cannot present a picker or another modal during a native dismissal animation, so there is none.
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <SurfaceContext value="light">
        <View className="absolute bottom-0 left-0 right-0 top-0 bg-scrim" />
        <KeyboardInsetView>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={{ flexGrow: layout === 'list' ? 0 : 1, minHeight: insets.top + 24 }}
          />
          <SlideIn offset={SLIDE_OFFSET} style={sizeStyle}>
            <View
              onAccessibilityEscape={onClose}
              className="shrink grow rounded-t-sheet bg-background"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="gap-3 px-gutter pb-3 pt-5">
                <View className="flex-row items-center gap-3">
                  <Title variant="title" label={label} title={title} />
                  <IconButton
                    icon="close"
                    accessibilityLabel={t('actions.close')}
                    onPress={onClose}
                  />
                </View>
                {header}
              </View>
              {layout === 'list' ? (
                <BottomPaddingContext value={CONTENT_BOTTOM_PADDING}>
                  <View className="flex-1">{children}</View>
                </BottomPaddingContext>
              ) : (
                <KeyboardAwareScrollView bottomPadding={CONTENT_BOTTOM_PADDING}>
                  {children}
                </KeyboardAwareScrollView>
              )}
              {footer}
            </View>
          </SlideIn>
        </KeyboardInsetView>
        {overlay}
      </SurfaceContext>
    </Modal>
  );
}
