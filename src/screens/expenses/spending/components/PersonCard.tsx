import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Typography } from '@/components/common/Typography';
import type { Currency } from '@/domain/currency';
import { formatAmountMinor } from '@/domain/money';
import type { Roster } from '@/domain/roster';
import type { PersonTotal } from '@/domain/spending/totals';
import { useParticipantNames } from '@/hooks/useParticipantNames';

interface PersonCardProps {
  people: PersonTotal[];
  roster: Roster;
  currency: Currency;
}

export function PersonCard({ people, roster, currency }: PersonCardProps) {
  const { t } = useTranslation();
  const { getLabel } = useParticipantNames(roster);
  const maxMinor = Math.max(
    1,
    ...people.flatMap((person) => [person.shareMinor, person.paidMinor]),
  );

  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Typography role="heading" weight="semibold" className="shrink">
          {t('spending.byPerson.title')}
        </Typography>
        <Typography variant="label" color="accent">
          {t('spending.byPerson.share')}
        </Typography>
      </View>
      <View role="list" className="gap-3.5">
        {people.map(({ participantId, paidMinor, shareMinor }) => (
          <View key={participantId} accessible role="listitem" className="flex-row gap-3">
            <Avatar participant={roster.participantsById.get(participantId)} />
            <View className="flex-1 gap-1">
              <View className="flex-row flex-wrap gap-x-3">
                <Typography weight="medium" numberOfLines={2} className="grow basis-24">
                  {getLabel(participantId)}
                </Typography>
                <Typography weight="semibold" color="accent">
                  {formatAmountMinor(shareMinor, currency)}
                </Typography>
              </View>
              <ProgressBar fraction={shareMinor / maxMinor} color="accent" />
              <ProgressBar fraction={paidMinor / maxMinor} color="foregroundMuted" />
              <Typography variant="detail" color="foregroundMuted">
                {t('spending.byPerson.paid', { amount: formatAmountMinor(paidMinor, currency) })}
              </Typography>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
