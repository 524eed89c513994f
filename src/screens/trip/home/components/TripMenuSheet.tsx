import { useTranslation } from 'react-i18next';
import ArchiveBoxArrowDownIcon from 'react-native-heroicons/outline/ArchiveBoxArrowDownIcon';
import ArchiveBoxIcon from 'react-native-heroicons/outline/ArchiveBoxIcon';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';
import ChartPieIcon from 'react-native-heroicons/outline/ChartPieIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { LeaveTripSheet } from '@/components/membership/LeaveTripSheet';
import { MenuSheet, type MenuItem } from '@/components/overlays/MenuSheet';
import type { SheetControls } from '@/components/overlays/Sheet';
import type { TripAction } from '@/domain/membership/permissions';
import type { TripData } from '@/domain/tripData';

import { useTripMenu } from '../hooks/useTripMenu';
import { DeleteTripSheet } from './DeleteTripSheet';

const ACTION_APPEARANCES: Record<TripAction, Pick<MenuItem, 'icon' | 'isDestructive'>> = {
  editTrip: { icon: PencilIcon },
  viewSpending: { icon: ChartPieIcon },
  viewPayments: { icon: BanknotesIcon },
  viewRecentChanges: { icon: ClockIcon },
  exportTrip: { icon: ArrowDownTrayIcon },
  archiveTrip: { icon: ArchiveBoxArrowDownIcon },
  unarchiveTrip: { icon: ArchiveBoxIcon },
  leaveTrip: { icon: ArrowRightStartOnRectangleIcon, isDestructive: true },
  deleteTrip: { icon: TrashIcon, isDestructive: true },
  removeLocalTrip: { icon: TrashIcon, isDestructive: true },
};

export function TripMenuSheet({ tripData, ...controls }: SheetControls & { tripData: TripData }) {
  const { t } = useTranslation();
  const { menuActions, handlers, leaveSheet, deleteSheet } = useTripMenu(tripData);

  return (
    <>
      <MenuSheet
        {...controls}
        title={t('trips.home.menu')}
        items={menuActions.map((action) => ({
          ...ACTION_APPEARANCES[action],
          label: t(`members.actions.${action}`),
          onPress: handlers[action],
        }))}
      />
      <LeaveTripSheet {...leaveSheet.controls} tripData={tripData} />
      <DeleteTripSheet {...deleteSheet.controls} tripData={tripData} />
    </>
  );
}
