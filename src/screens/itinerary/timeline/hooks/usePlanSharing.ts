import { useTranslation } from 'react-i18next';

import type { ItineraryDay } from '@/domain/itinerary/itineraryDays';
import type { TripDetails } from '@/domain/schemas/documents';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTextSharing } from '@/hooks/useTextSharing';
import { formatPlanText } from '@/i18n/planText';

export function usePlanSharing(trip: TripDetails, days: readonly ItineraryDay[]) {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const { shareText } = useTextSharing();
  return {
    shareDay: (day: ItineraryDay) => shareText(formatPlanText(t, dateFormatter, trip, [day])),
    sharePlan: () => shareText(formatPlanText(t, dateFormatter, trip, days)),
  };
}
