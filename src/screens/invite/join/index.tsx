import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScrollScreen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useColors } from '@/theme/ThemeProvider';

import { useJoinTrip } from './hooks/useJoinTrip';

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const joinAction = useJoinTrip(route.params);

  if (route.params.isRejoin && joinAction.errorMessage === undefined) {
    return (
      <ScrollScreen exit="close">
        <EmptyState
          illustration="invite"
          title={t('invite.join.rejoinTitle')}
          message={t('invite.join.codeHint')}
        >
          <Button
            label={t('invite.join.submit')}
            isPending={joinAction.isPending}
            onPress={joinAction.run}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen exit="close">
      {joinAction.errorMessage === undefined ? (
        <EmptyState
          illustration="invite"
          title={t('invite.join.joiningTitle')}
          message={t('invite.join.joiningMessage')}
        >
          <ActivityIndicator color={colors.accent} />
        </EmptyState>
      ) : (
        <EmptyState
          illustration="problem"
          title={t('invite.join.failedTitle')}
          message={joinAction.errorMessage}
        >
          <Button label={t('common.retry')} onPress={joinAction.run} />
          <Button
            variant="secondary"
            label={t('invite.join.enterAnother')}
            onPress={() => navigation.popTo('InviteEntry')}
          />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
