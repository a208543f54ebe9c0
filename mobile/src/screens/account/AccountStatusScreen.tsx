import { useTranslation } from 'react-i18next';

import {
  IconButton,
  IconRowsSkeleton,
  QueryView,
  Row,
  Screen,
  SectionLabelSkeleton,
  StatusSkeleton,
  TabHeader,
} from '../../components';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import type { ScreenProps } from '../../navigation/types';
import { useApplication } from '../../queries/account';
import { useCurrentUser } from '../../queries/session';
import { ApplicationView } from './ApplicationView';
import { SuspensionView } from './SuspensionView';

function ApplicationSkeleton() {
  return (
    <>
      <StatusSkeleton illustrationSize={112} />
      <SectionLabelSkeleton />
      <IconRowsSkeleton count={3} />
    </>
  );
}

function PendingView() {
  return (
    <QueryView query={useApplication()} skeleton={<ApplicationSkeleton />}>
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
