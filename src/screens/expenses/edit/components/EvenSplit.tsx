import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import { twJoin } from 'tailwind-merge';

import { Icon } from '@/components/common/Icon';
import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import { playSelectionHaptic } from '@/device/haptics';

import type { ExpenseForm } from '../hooks/useExpenseForm';
import { AllocationRow } from './AllocationRow';
import { formatShare } from './formatShare';

export function EvenSplit({ form }: { form: ExpenseForm }) {
  const { t } = useTranslation();
  const { participantIds } = form;
  const { evenIds } = form.values.money;
  const isEveryoneSelected = evenIds.length === participantIds.length;

  function selectIds(ids: string[]) {
    playSelectionHaptic();
    form.changeMoney({ evenIds: ids });
  }

  return (
    <View>
      <View className="flex-row items-center justify-between gap-3">
        <Typography variant="detail" color="foregroundMuted">
          {t('common.peopleCount', { count: evenIds.length })}
        </Typography>
        <TextButton
          label={t(
            isEveryoneSelected ? 'expenseEdit.split.selectNone' : 'expenseEdit.split.selectAll',
          )}
          onPress={() => selectIds(isEveryoneSelected ? [] : participantIds)}
        />
      </View>
      {participantIds.map((participantId) => {
        const isChecked = evenIds.includes(participantId);
        return (
          <AllocationRow
            key={participantId}
            form={form}
            participantId={participantId}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => selectIds(xor(evenIds, [participantId]))}
            trailing={
              <>
                <Typography weight="medium">{formatShare(form, participantId)}</Typography>
                <View
                  className={twJoin(
                    'h-6 w-6 items-center justify-center rounded-lg border-2',
                    isChecked ? 'border-accent bg-accent' : 'border-foreground-muted bg-surface',
                  )}
                >
                  {isChecked && <Icon glyph={CheckIcon} size={16} color="onPrimary" />}
                </View>
              </>
            }
          />
        );
      })}
    </View>
  );
}
