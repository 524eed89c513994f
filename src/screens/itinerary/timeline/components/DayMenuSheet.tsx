import { useTranslation } from 'react-i18next';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';

import { MenuSheet } from '@/components/overlays/MenuSheet';
import type { SheetControls } from '@/components/overlays/Sheet';
import type { ItineraryDay } from '@/domain/itinerary/itineraryDays';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';

interface DayMenuSheetProps extends SheetControls {
  tripId: string;
  day: ItineraryDay;
  isEditable: boolean;
  onShareDay: (day: ItineraryDay) => void;
  onSharePlan: () => void;
}

export function DayMenuSheet({
  tripId,
  day,
  isEditable,
  onShareDay,
  onSharePlan,
  ...controls
}: DayMenuSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatLongDate } = useDateFormatter();
  const canEditTitle = isEditable && day.dayNumber !== null;

  return (
    <MenuSheet
      {...controls}
      title={formatLongDate(day.date)}
      items={[
        canEditTitle && {
          label: t('itinerary.day.editTitle'),
          icon: PencilIcon,
          onPress: () => navigation.navigate('DayEdit', { tripId, dayId: day.date }),
        },
        { label: t('itinerary.share.day'), icon: ShareIcon, onPress: () => onShareDay(day) },
        { label: t('itinerary.share.plan'), icon: CalendarDaysIcon, onPress: onSharePlan },
      ]}
    />
  );
}
