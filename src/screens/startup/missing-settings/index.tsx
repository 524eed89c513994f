import { Translation } from 'react-i18next';

import { PhoneDefaultsShell } from '@/components/app/AppShell';
import { FailureView } from '@/components/app/FailureView';
import { ListCard } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';

/** The whole app of a build whose settings are incomplete. */
export function MissingSettingsScreen({ invalidNames }: { invalidNames: string[] }) {
  return (
    <PhoneDefaultsShell>
      <Translation>
        {(t) => (
          <FailureView
            title={t('errors.missingSettings.title')}
            message={t('errors.missingSettings.message')}
          >
            <ListCard>
              {invalidNames.map((name) => (
                <Typography key={name} variant="label" selectable className="py-3">
                  {name}
                </Typography>
              ))}
            </ListCard>
          </FailureView>
        )}
      </Translation>
    </PhoneDefaultsShell>
  );
}
