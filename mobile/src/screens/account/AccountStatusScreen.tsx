import { useTranslation } from 'react-i18next';

import { IconButton, QueryView, Row, Screen, SummarySkeleton, TabHeader } from '../../components';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import type { ScreenProps } from '../../navigation/types';
import { useApplication } from '../../queries/account';
import { useCurrentUser } from '../../queries/session';
import { ApplicationView } from './ApplicationView';
import { SuspensionView } from './SuspensionView';

function PendingView() {
  return (
    <QueryView query={useApplication()} skeleton={<SummarySkeleton />}>
      {(application) => <ApplicationView application={application} />}
    </QueryView>
  );
}

export function AccountStatusScreen({ navigation }: ScreenProps<'AccountStatus'>) {
  const { t } = useTranslation();
  const { name, status } = useCurrentUser();
  const isSuspended = status === 'suspended';
  const header = (
    <TabHeader
      eyebrow={name}
      title={t(isSuspended ? 'account.suspension.header' : 'account.application.title')}
      trailing={
        <Row>
          <IconButton
            variant="header"
            icon="settings-outline"
            label={t('account.settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          <NotificationBell />
        </Row>
      }
    />
  );
  return <Screen header={header}>{isSuspended ? <SuspensionView /> : <PendingView />}</Screen>;
}
