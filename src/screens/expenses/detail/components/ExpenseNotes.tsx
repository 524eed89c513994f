import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Typography } from '@/components/common/Typography';

export function ExpenseNotes({ notes }: { notes: string }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <SectionHeading title={t('expenses.detail.notes')} />
      <Card>
        <Typography selectable>{notes}</Typography>
      </Card>
    </View>
  );
}
