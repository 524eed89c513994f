import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useColors } from '@/theme/ThemeProvider';

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ value, label, size = 168 }: QrCodeProps) {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-3xl border border-border bg-white p-[18px]"
    >
      <QRCode value={value} size={size} color={colors.ink} backgroundColor={colors.white} />
    </View>
  );
}
