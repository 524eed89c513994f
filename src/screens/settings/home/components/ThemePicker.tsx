import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { THEME_PREFERENCES } from '@/domain/schemas/fields';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePreferences } from '@/hooks/useStores';

export function ThemePicker() {
  const { t } = useTranslation();
  const theme = usePreferences((state) => state.theme);
  const themeAction = useAsyncAction(usePreferences((state) => state.setTheme));
  const options = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
  }));

  return (
    <Card className="rounded-full p-1">
      <SegmentedControl options={options} value={theme} onChange={themeAction.run} />
    </Card>
  );
}
