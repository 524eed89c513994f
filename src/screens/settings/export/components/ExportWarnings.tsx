import { useTranslation } from 'react-i18next';
import CloudArrowDownIcon from 'react-native-heroicons/outline/CloudArrowDownIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import { Banner } from '@/components/common/Banner';
import { joinTripNames } from '@/domain/export/exportContent';
import { useAccountState } from '@/hooks/useAccount';

import type { ExportScope } from '../hooks/useExportScope';

/** Says what the file would lack. */
export function ExportWarnings({ scope }: { scope: ExportScope }) {
  const { t } = useTranslation();
  const isOnline = useAccountState((state) => state.isOnline);
  const { isExportable, incompleteTrips } = scope;

  if (!isExportable) {
    return <Banner icon={CloudArrowDownIcon} message={t('exporting.warnings.incomplete')} />;
  }
  return (
    <>
      {incompleteTrips.length > 0 && (
        <Banner
          icon={CloudArrowDownIcon}
          message={t('exporting.warnings.omitted', { tripNames: joinTripNames(incompleteTrips) })}
        />
      )}
      {!isOnline && <Banner icon={SignalSlashIcon} message={t('exporting.warnings.offline')} />}
    </>
  );
}
