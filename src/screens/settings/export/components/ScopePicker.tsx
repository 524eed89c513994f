import { useTranslation } from 'react-i18next';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import MapIcon from 'react-native-heroicons/outline/MapIcon';

import { TripCover } from '@/components/artwork/TripCover';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { ChoiceSheet, type Choice } from '@/components/overlays/ChoiceSheet';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useSheet } from '@/hooks/useSheet';

import type { ExportScope } from '../hooks/useExportScope';

export function ScopePicker({ scope }: { scope: ExportScope }) {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  const sheet = useSheet();

  const allTripsChoice: Choice<string | null> = {
    value: null,
    label: t('exporting.allTrips'),
    subtitle: t('exporting.tripCount', { count: scope.summaries.length }),
    leading: <IconCircle icon={MapIcon} tone="accent" />,
  };
  const tripChoices = scope.summaries.map(({ trip, access }): Choice<string | null> => {
    const dates = formatDateRange(trip);
    return {
      value: trip.id,
      label: trip.name,
      subtitle: access === 'active' ? dates : `${dates} · ${t(`trips.list.access.${access}`)}`,
      leading: <TripCover coverId={trip.coverId} className="h-11 w-11 rounded-xl" />,
    };
  });
  const choice =
    tripChoices.find(({ value }) => value === scope.selectedTrip?.id) ?? allTripsChoice;

  return (
    <Card className="py-1">
      <ListRow
        aria-label={t('common.fieldValue', { label: t('exporting.scope'), value: choice.label })}
        title={choice.label}
        subtitle={choice.subtitle}
        leading={choice.leading}
        trailing={<Icon glyph={ChevronDownIcon} size={18} color="foregroundMuted" />}
        onPress={sheet.open}
      />
      <ChoiceSheet
        {...sheet.controls}
        title={t('exporting.scope')}
        choices={[allTripsChoice, ...tripChoices]}
        selectedValue={choice.value}
        onSelect={scope.setTripId}
      />
    </Card>
  );
}
