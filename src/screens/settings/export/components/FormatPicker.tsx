import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CodeBracketIcon from 'react-native-heroicons/outline/CodeBracketIcon';
import TableCellsIcon from 'react-native-heroicons/outline/TableCellsIcon';
import { twJoin } from 'tailwind-merge';

import { ListCard } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { playSelectionHaptic } from '@/device/haptics';
import { EXPORT_FORMATS, type ExportFormat } from '@/domain/export/exportFormat';

const FORMAT_ICONS = {
  csv: { icon: TableCellsIcon, tone: 'sight' },
  json: { icon: CodeBracketIcon, tone: 'stay' },
} as const;

interface FormatPickerProps {
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatPicker({ value, onChange }: FormatPickerProps) {
  const { t } = useTranslation();

  function selectFormat(format: ExportFormat) {
    playSelectionHaptic();
    onChange(format);
  }

  return (
    <ListCard role="radiogroup" aria-label={t('exporting.format')} className="gap-1 py-1">
      {EXPORT_FORMATS.map((format) => (
        <ListRow
          key={format}
          role="radio"
          aria-checked={format === value}
          title={t(`exporting.formats.${format}.title`)}
          subtitle={t(`exporting.formats.${format}.description`)}
          leading={<IconCircle {...FORMAT_ICONS[format]} />}
          trailing={<RadioMark isSelected={format === value} />}
          onPress={() => selectFormat(format)}
        />
      ))}
    </ListCard>
  );
}

function RadioMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View
      className={twJoin(
        'h-[22px] w-[22px] items-center justify-center rounded-full border-2',
        isSelected ? 'border-accent' : 'border-foreground-muted',
      )}
    >
      {isSelected && <View className="h-3 w-3 rounded-full bg-accent" />}
    </View>
  );
}
