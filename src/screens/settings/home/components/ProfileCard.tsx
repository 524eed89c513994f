import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';

import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { useAccountState } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { displayName, upiVpa } = useAccountState((state) => state.profile);
  const detail = upiVpa ?? t('settings.addVpa');

  return (
    <PressableScale
      aria-label={t('settings.profileCardLabel', { name: displayName, detail })}
      onPress={() => navigation.navigate('ProfileEdit')}
      className="flex-row items-center gap-3 rounded-[20px] border border-header-inset bg-header-inset px-4 py-3"
    >
      <Avatar size="large" participant={{ displayName, kind: 'member', joinIndex: 0 }} />
      <View className="flex-1">
        <Typography variant="heading" color="onHeader" numberOfLines={1}>
          {displayName}
        </Typography>
        <Typography variant="detail" color="onHeaderMuted" numberOfLines={1}>
          {detail}
        </Typography>
      </View>
      <Icon glyph={PencilIcon} color="onHeader" />
    </PressableScale>
  );
}
