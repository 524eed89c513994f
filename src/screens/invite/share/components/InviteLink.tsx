import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/DocumentDuplicateIcon';
import LinkIcon from 'react-native-heroicons/outline/LinkIcon';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';

import { TripCover } from '@/components/artwork/TripCover';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { QrCode } from '@/components/common/QrCode';
import { Typography } from '@/components/common/Typography';
import { buildInviteLink } from '@/domain/invite';
import { getActiveParticipants } from '@/domain/roster';
import type { TripData } from '@/domain/tripData';
import { useServices } from '@/hooks/useServices';
import { useTextSharing } from '@/hooks/useTextSharing';

const MAX_AVATAR_COUNT = 5;

export function InviteLink({
  tripData: { trip, roster },
  inviteCode,
}: {
  tripData: TripData;
  inviteCode: string;
}) {
  const { t } = useTranslation();
  const { shareText, copyText } = useTextSharing();
  const link = buildInviteLink(useServices().linkOrigin, inviteCode);
  const members = getActiveParticipants(roster).filter(({ kind }) => kind === 'member');

  return (
    <>
      <Card className="overflow-hidden p-0">
        <TripCover coverId={trip.coverId} className="h-[140px]" />
        <View className="-mt-14 items-center gap-1 px-4 pb-4">
          <QrCode value={link} label={t('invite.qrLabel')} size={148} />
          <Typography variant="title" className="mt-2 text-center">
            {trip.name}
          </Typography>
          <View className="flex-row items-center">
            {members.slice(0, MAX_AVATAR_COUNT).map((member) => (
              <View key={member.id} className="-mr-2 rounded-full border-2 border-surface">
                <Avatar participant={member} size="small" />
              </View>
            ))}
            <Typography variant="detail" color="foregroundMuted" className="ml-4 shrink">
              {t('invite.joinedCount', { count: members.length })}
            </Typography>
          </View>
        </View>
      </Card>
      <Card className="flex-row items-center gap-3 rounded-2xl border-border py-2.5">
        <Icon glyph={LinkIcon} />
        <View className="flex-1">
          <Typography variant="label" selectable>
            {t('invite.code', { code: inviteCode })}
          </Typography>
          <Typography
            variant="detail"
            color="foregroundMuted"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {link}
          </Typography>
        </View>
      </Card>
      <View className="flex-row gap-2">
        <Button
          icon={ShareIcon}
          label={t('invite.shareLink')}
          onPress={() => shareText(t('invite.shareMessage', { tripName: trip.name, link }))}
          className="flex-1"
        />
        <Button
          variant="secondary"
          icon={DocumentDuplicateIcon}
          label={t('common.copy')}
          onPress={() => copyText(link, t('invite.copied'))}
          className="flex-1"
        />
      </View>
    </>
  );
}
