import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/DocumentDuplicateIcon';

import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import { useTextSharing } from '@/hooks/useTextSharing';

const LABEL_KEYS = { vpa: 'payments.vpa', amount: 'common.amount' } as const;

interface CopyFieldProps {
  field: keyof typeof LABEL_KEYS;
  value: string;
  /** Defaults to `value`. */
  displayText?: string;
}

export function CopyField({ field, value, displayText = value }: CopyFieldProps) {
  const { t } = useTranslation();
  const { copyText } = useTextSharing();
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-surface-inset px-3.5 py-2.5">
      <View className="flex-1">
        <Typography variant="caption" color="foregroundMuted">
          {t(LABEL_KEYS[field])}
        </Typography>
        <Typography weight="medium" selectable>
          {displayText}
        </Typography>
      </View>
      <TextButton
        icon={DocumentDuplicateIcon}
        label={t('payments.copy.action')}
        aria-label={t(`payments.copy.${field}.label`)}
        onPress={() => copyText(value, t(`payments.copy.${field}.done`))}
      />
    </View>
  );
}
