import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Typography } from '@/components/common/Typography';

/** How many details a row shows at first. A new split of 50 people has more than 50. */
export const DETAIL_PREVIEW_COUNT = 5;

interface EntryDetailsProps {
  details: readonly string[];
  isReplaced: boolean;
}

export function EntryDetails({ details, isReplaced }: EntryDetailsProps) {
  const { t } = useTranslation();
  return (
    <>
      {details.length > 0 && (
        <View className="my-1 gap-0.5 border-l-2 border-border pl-2.5">
          {details.map((detail, index) => (
            <Typography key={index} variant="detail" color="foregroundMuted">
              {detail}
            </Typography>
          ))}
        </View>
      )}
      {isReplaced && (
        <View className="my-1 flex-row">
          <Badge label={t('history.replaced.badge')} tone="warning" />
        </View>
      )}
    </>
  );
}
