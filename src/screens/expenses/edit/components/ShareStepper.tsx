import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import { IconButton } from '@/components/common/IconButton';
import { BareInput, type BareInputProps } from '@/components/forms/BareInput';
import { parseFixedPoint } from '@/domain/numbers';

interface ShareStepperProps extends BareInputProps {
  name: string;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function ShareStepper({ name, label, ...inputProps }: ShareStepperProps) {
  const { t } = useTranslation();

  function addShares(offset: number) {
    const parsed = parseFixedPoint(inputProps.value, 0);
    inputProps.onChangeText(String(Math.max((parsed.ok ? parsed.value : 0) + offset, 0)));
  }

  return (
    <View className="flex-row items-center rounded-2xl border border-border">
      <IconButton
        variant="plain"
        icon={MinusIcon}
        label={t('expenseEdit.split.decrement', { name })}
        onPress={() => addShares(-1)}
      />
      <BareInput
        aria-label={label}
        placeholder="0"
        inputMode="numeric"
        selectTextOnFocus
        style={{ textAlign: 'center' }}
        className="h-11 w-11 py-0"
        {...inputProps}
      />
      <IconButton
        variant="plain"
        icon={PlusIcon}
        label={t('expenseEdit.split.increment', { name })}
        onPress={() => addShares(1)}
      />
    </View>
  );
}
