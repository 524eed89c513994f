import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

export function Logo() {
  return (
    <View aria-hidden>
      <Svg width={44} height={44} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={14} fill="#0F172A" />
        <Path
          d="M8 37Q20 36 27 30T41 24"
          stroke="#F8FAFC"
          strokeWidth={2.6}
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={12.5} cy={28.5} r={3.4} fill="#818CF8" />
        <Circle cx={22.5} cy={23} r={4} fill="#38BDF8" />
        <Circle cx={34} cy={15.5} r={4.8} fill="#FDE68A" />
      </Svg>
    </View>
  );
}
