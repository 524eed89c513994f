import { useTranslation } from 'react-i18next';
import ArrowTopRightOnSquareIcon from 'react-native-heroicons/outline/ArrowTopRightOnSquareIcon';

import { MenuSheet } from '@/components/overlays/MenuSheet';
import type { SheetControls } from '@/components/overlays/Sheet';
import type { UpiApp } from '@/domain/settling/upi';

interface UpiAppSheetProps extends SheetControls {
  apps: readonly UpiApp[];
  onSelect: (app: UpiApp) => void;
}

export function UpiAppSheet({ apps, onSelect, ...controls }: UpiAppSheetProps) {
  const { t } = useTranslation();
  return (
    <MenuSheet
      {...controls}
      title={t('payments.chooseApp')}
      items={apps.map((app) => ({
        label: app.name,
        icon: ArrowTopRightOnSquareIcon,
        onPress: () => onSelect(app),
      }))}
    />
  );
}
