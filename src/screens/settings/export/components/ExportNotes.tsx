import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Typography } from '@/components/common/Typography';

export function ExportNotes({ includesProfile }: { includesProfile: boolean }) {
  const { t } = useTranslation();
  const notes = compact([
    t('exporting.notes.receipts'),
    includesProfile && t('exporting.notes.profile'),
    Platform.OS === 'android' && t('exporting.notes.directory'),
  ]);

  return (
    <View className="gap-1.5 px-1">
      {notes.map((note) => (
        <Typography key={note} variant="detail" color="foregroundMuted">
          {note}
        </Typography>
      ))}
    </View>
  );
}
