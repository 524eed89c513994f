import { useMemo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';

import { useColors } from '@/theme/ThemeProvider';

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ value, label, size = 168 }: QrCodeProps) {
  const { ink, white } = useColors();
  const xml = useMemo(
    () => renderSVG(value, { ecc: 'M', border: 0, blackColor: ink, whiteColor: white }),
    [value, ink, white],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-3xl border border-border bg-white p-[18px]"
    >
      <SvgXml xml={xml} width={size} height={size} />
    </View>
  );
}
