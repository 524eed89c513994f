import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/overlays/Sheet';
import type { DateTimePickerProps } from '@/services/types';
import { useColors } from '@/theme/ThemeProvider';

/** Android shows the picker as a system dialog, which is opened imperatively. */
function AndroidPicker({ isOpen, mode, initialValue, onPick, onClose }: DateTimePickerProps) {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange(_event, value) {
        onClose();
        onPick(value);
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);

  return null;
}

function IosPicker(props: DateTimePickerProps) {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <IosPickerContent {...props} />
    </Sheet>
  );
}

function IosPickerContent({ mode, initialValue, onPick, onClose }: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const [value, setValue] = useState(initialValue);

  function confirmValue() {
    onClose();
    onPick(value);
  }

  return (
    <>
      <View className="items-center">
        <DateTimePicker
          mode={mode}
          value={value}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={`${i18n.language}-IN`}
          accentColor={colors.accent}
          onValueChange={(_event, pickedValue) => setValue(pickedValue)}
        />
      </View>
      <Button label={t('common.done')} onPress={confirmValue} />
    </>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
