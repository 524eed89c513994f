import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { SectionHeading } from '@/components/common/SectionHeading';
import { FieldError } from '@/components/forms/FieldError';
import { FormScreen } from '@/components/layout/FormScreen';
import { ScrollScreen } from '@/components/layout/Screen';
import type { ExportFormat } from '@/domain/export/exportFormat';
import { useSyncOnMount } from '@/hooks/useSyncOnMount';
import type { ScreenProps } from '@/navigation/routes';

import { ExportNotes } from './components/ExportNotes';
import { ExportWarnings } from './components/ExportWarnings';
import { FormatPicker } from './components/FormatPicker';
import { ScopePicker } from './components/ScopePicker';
import { useExportScope } from './hooks/useExportScope';
import { useFileExport } from './hooks/useFileExport';

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const { t } = useTranslation();
  const scope = useExportScope(route.params.tripId ?? null);
  const [format, setFormat] = useState<ExportFormat>('csv');
  const exportAction = useFileExport(scope, format);
  useSyncOnMount();

  if (scope.hasNoTrips) {
    return (
      <ScrollScreen title={t('exporting.title')}>
        <EmptyState
          illustration="expenses"
          title={t('exporting.empty.title')}
          message={t('exporting.empty.message')}
        />
      </ScrollScreen>
    );
  }

  return (
    <FormScreen
      exit="back"
      title={t('exporting.title')}
      footer={
        <>
          <FieldError message={exportAction.errorMessage} />
          <Button
            icon={ArrowDownTrayIcon}
            label={t('exporting.submit')}
            isDisabled={!scope.isExportable}
            isPending={exportAction.isPending}
            onPress={exportAction.run}
          />
        </>
      }
    >
      <SectionHeading title={t('exporting.scope')} />
      <ScopePicker scope={scope} />
      <ExportWarnings scope={scope} />
      <SectionHeading title={t('exporting.format')} className="mt-1" />
      <FormatPicker value={format} onChange={setFormat} />
      <ExportNotes includesProfile={format === 'json' && !scope.selectedTrip} />
    </FormScreen>
  );
}
