import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/DocumentDuplicateIcon';

import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

const CONFIRMATION_DURATION_MS = 2000;
const LABEL_KEYS = { vpa: 'payments.vpa', amount: 'common.amount' } as const;

interface CopyFieldProps {
  field: keyof typeof LABEL_KEYS;
  value: string;
  /** Defaults to `value`. */
  displayText?: string;
}

/** Confirms a copy in its own label, because a toast would cover the sheet's next field. */
export function CopyField({ field, value, displayText = value }: CopyFieldProps) {
  const { t } = useTranslation();
  const { textSharing } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const confirmationText = t(`payments.copy.${field}.done`);
  const copyAction = useAsyncAction(async () => {
    await textSharing.copyText(value);
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility(confirmationText);
  });

  useEffect(() => {
    if (!isCopied) return;
    const timeoutId = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isCopied]);

  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-surface-inset px-3.5 py-2.5">
      <View className="flex-1">
        <Typography variant="caption" color={isCopied ? 'credit' : 'foregroundMuted'}>
          {isCopied ? confirmationText : t(LABEL_KEYS[field])}
        </Typography>
        <Typography weight="medium" selectable>
          {displayText}
        </Typography>
      </View>
      <TextButton
        icon={isCopied ? CheckIcon : DocumentDuplicateIcon}
        label={t('payments.copy.action')}
        aria-label={t(`payments.copy.${field}.label`)}
        onPress={copyAction.run}
      />
    </View>
  );
}
