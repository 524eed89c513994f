import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';

import { Icon } from '@/components/common/Icon';

/** Marks a row whose record is in `unsyncedRecordIds`. */
export function UnsyncedMarker() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.notSynced')}>
      <Icon glyph={ClockIcon} size={16} color="foregroundMuted" />
    </View>
  );
}
