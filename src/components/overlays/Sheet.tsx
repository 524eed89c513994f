import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Typography } from '@/components/common/Typography';
import { useBottomInsets } from '@/hooks/useBottomInsets';
import { useColors } from '@/theme/ThemeProvider';

import { registerOpenSheet } from './SheetUnderlay';

const TOP_MARGIN = 48;
const MAX_LARGE_TITLE_LENGTH = 50;
const ANIMATION_CONFIG = { duration: 220 };

export interface SheetControls {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
}

type SheetProps = PropsWithChildren<SheetControls & { title?: string; message?: string }>;

/**
 * A bottom sheet for a choice or a confirmation. Its content renders outside the screen's
 * subtree, so pass it the trip as a prop instead of calling `useTrip` inside.
 */
export function Sheet(props: SheetProps) {
  // Each opening gets its own modal: one that is still closing ignores `present`.
  const [opening, setOpening] = useState({ isOpen: false, count: 0 });
  if (props.isOpen !== opening.isOpen) {
    setOpening({ isOpen: props.isOpen, count: opening.count + (props.isOpen ? 1 : 0) });
  }
  return opening.count > 0 && <SheetModal key={opening.count} {...props} />;
}

function SheetModal({ isOpen, onClose, title, message, children }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const { top } = useSafeAreaInsets();
  const { edgeInset } = useBottomInsets();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    const unregisterSheet = registerOpenSheet();
    Keyboard.dismiss();
    Toast.hide();
    modal?.present();
    isPresentedRef.current = true;
    return () => {
      subscription.remove();
      unregisterSheet();
      isPresentedRef.current = false;
      modal?.dismiss();
    };
  }, [isOpen]);

  function handleDismiss() {
    if (isPresentedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableContentPanningGesture={false}
      topInset={top + TOP_MARGIN}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          // Takes every touch while the sheet slides out, so a second tap cannot act again.
          onStartShouldSetResponderCapture={() => !isPresentedRef.current}
          className="gap-3 px-5 pt-2"
          style={{ paddingBottom: edgeInset }}
        >
          {title !== undefined && (
            <View className="gap-1 pb-1">
              <Typography
                role="heading"
                variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
                className="text-center"
              >
                {title}
              </Typography>
              {message !== undefined && (
                <Typography variant="detail" color="foregroundMuted" className="text-center">
                  {message}
                </Typography>
              )}
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.scrim }]}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.dismiss')}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="pointer-events-none rounded-t-[28px] bg-surface" />;
}

function SheetHandle() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-border" />;
}
