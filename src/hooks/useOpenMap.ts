import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { showToast } from '@/components/overlays/toast';
import { buildMapLink } from '@/domain/itinerary/mapLink';

import { useServices } from './useServices';

/** Returns a press handler that opens an activity's `place` in the phone's maps app. */
export function useOpenMap() {
  const { t } = useTranslation();
  const { links } = useServices();

  return function openMap(place: string): void {
    links
      .openUrl(buildMapLink(place, Platform.OS === 'ios' ? 'ios' : 'android'))
      .catch(() => showToast({ message: t('itinerary.activity.noMapsApp'), isError: true }));
  };
}
