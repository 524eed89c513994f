import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import { TextField } from '@/components/forms/TextField';
import { formatAmountMinor } from '@/domain/money';
import { PARTICIPANT_ROLES } from '@/domain/spending/filters';
import { sumSpending } from '@/domain/spending/totals';
import type { TripData } from '@/domain/tripData';

import type { ExpenseFilterState } from '../hooks/useExpenseFilter';
import { CategoryFilter } from './CategoryFilter';
import { PersonFilter } from './PersonFilter';

interface FilterBarProps {
  tripData: TripData;
  filterState: ExpenseFilterState;
}

export function FilterBar({ tripData, filterState }: FilterBarProps) {
  const { t } = useTranslation();
  const { filter, matches, isFiltered, isSearchOpen, updateFilter } = filterState;

  return (
    <View className="gap-2">
      {isSearchOpen && (
        <TextField
          autoFocus
          isLabelHidden
          label={t('expenses.search.label')}
          placeholder={t('expenses.search.placeholder')}
          icon={MagnifyingGlassIcon}
          value={filter.query}
          onChangeText={(query) => updateFilter({ query })}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          className="mx-4"
          trailing={
            <IconButton
              variant="plain"
              icon={XMarkIcon}
              label={t('expenses.search.close')}
              onPress={filterState.closeSearch}
              className="-mr-2.5"
            />
          }
        />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-4"
      >
        {!isSearchOpen && (
          <IconButton
            variant="plain"
            icon={MagnifyingGlassIcon}
            label={t('expenses.search.label')}
            onPress={filterState.openSearch}
            className="border border-border bg-surface"
          />
        )}
        <PersonFilter
          roster={tripData.roster}
          participantId={filter.participantId}
          onChange={(participantId) => updateFilter({ participantId })}
        />
        <CategoryFilter
          category={filter.category}
          onChange={(category) => updateFilter({ category })}
        />
      </ScrollView>
      {filter.participantId !== null && (
        <View role="radiogroup" className="mx-4 flex-row gap-2">
          {PARTICIPANT_ROLES.map((participantRole) => (
            <Chip
              key={participantRole}
              kind="choice"
              label={t(`expenses.filter.roles.${participantRole}`)}
              isSelected={participantRole === filter.participantRole}
              onPress={() => updateFilter({ participantRole })}
              className="flex-1"
            />
          ))}
        </View>
      )}
      {isFiltered && (
        <View className="mx-5 flex-row items-center gap-3 border-b border-divider">
          <Typography
            accessibilityLiveRegion="polite"
            variant="label"
            weight="semibold"
            className="flex-1"
          >
            {t('expenses.filter.result', {
              count: matches.length,
              amount: formatAmountMinor(sumSpending(matches), tripData.trip.currency),
            })}
          </Typography>
          <TextButton label={t('expenses.filter.clear')} onPress={filterState.clearFilter} />
        </View>
      )}
    </View>
  );
}
