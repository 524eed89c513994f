import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { playSuccessHaptic } from '@/device/haptics';
import { getLocalDate } from '@/domain/dates';
import { buildArchiveJson } from '@/domain/export/archiveJson';
import { buildExportContent, type ExportContent } from '@/domain/export/exportContent';
import { buildFileName, MIME_TYPES, type ExportFormat } from '@/domain/export/exportFormat';
import { buildStatementCsv } from '@/domain/export/statementCsv';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { createParticipantNames } from '@/i18n/participantNames';

import type { ExportScope } from './useExportScope';

/** Returns the action that builds the file from this phone's storage and hands it to the system. */
export function useFileExport(
  { selectedTrip, includedSummaries }: ExportScope,
  format: ExportFormat,
) {
  const { t } = useTranslation();
  const { userId, store, actions } = useAccount();
  const { fileExporter, getNow } = useServices();

  function serializeContent(content: ExportContent): string {
    if (format === 'json') {
      const profile = selectedTrip ? null : store.getState().profile;
      return buildArchiveJson(content, { exportedAt: getNow(), profile });
    }
    return buildStatementCsv(content, {
      t,
      createNames: (roster) => createParticipantNames(t, roster, userId),
    });
  }

  async function exportTrips() {
    const content = buildExportContent(
      await Promise.all(includedSummaries.map(({ trip }) => actions.readTrip(trip.id))),
    );
    // Reading a trip can reveal an unreadable page that its summary did not reflect.
    if (content.trips.length === 0) {
      showToast({ message: t('exporting.warnings.incomplete'), isError: true });
      return;
    }

    const title = selectedTrip?.name ?? t('exporting.allTrips');
    const result = await fileExporter.exportFile({
      fileName: buildFileName(title, getLocalDate(getNow()), format),
      mimeType: MIME_TYPES[format],
      text: serializeContent(content),
    });
    if (result === 'cancelled') return;
    playSuccessHaptic();
    showToast({ message: t('exporting.done') });
  }

  return useAsyncAction(exportTrips, 'inline');
}
