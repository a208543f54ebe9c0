import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Footer, Notice, ScrollBody, SectionLabel, triggerHaptic } from '../../components';
import { ApplicationSteps } from '../../components/account/ApplicationSteps';
import { useResubmitApplication } from '../../queries/account';
import { invalidateTags } from '../../queries/queryClient';
import { useCurrentUser } from '../../queries/session';
import type { ApplicationResponse, ApplicationStepKind } from '../../services/api/generated';
import { CredentialLinks } from './CredentialLinks';

const ROUTE_BY_STEP: Record<ApplicationStepKind, 'EditProfile' | 'ShopSetup'> = {
  phone: 'EditProfile',
  vehicle_plate: 'EditProfile',
  profile_photo: 'EditProfile',
  shop_location: 'ShopSetup',
  shop_hours: 'ShopSetup',
  shop_services: 'ShopSetup',
};

export function ApplicationView({ application: { status, steps } }: { application: ApplicationResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { statusNote } = useCurrentUser();
  const resubmit = useResubmitApplication();
  const isRejected = status === 'rejected';
  const nextStep = steps.find((step) => !step.isDone);
  const isIncomplete = status === 'submitted' && nextStep !== undefined;
  const doneCount = steps.filter((step) => step.isDone).length;
  const openStep = (kind: ApplicationStepKind) => navigation.navigate(ROUTE_BY_STEP[kind]);
  return (
    <>
      <ScrollBody onRefresh={() => invalidateTags('account')}>
        <EmptyState
          illustration={isRejected ? 'chat' : 'waiting'}
          title={t(`account.application.${status}.title`)}
          message={t(isIncomplete ? 'account.application.incomplete' : `account.application.${status}.message`)}
          isCompact
        />
        {statusNote ? <Notice tone="danger" title={t('account.application.note')} message={statusNote} /> : null}
        <SectionLabel title={t('account.application.progress', { doneCount, stepCount: steps.length })} />
        <ApplicationSteps steps={steps} onPress={openStep} />
        <CredentialLinks />
      </ScrollBody>
      {isRejected && (
        <Footer>
          <Button
            label={t('account.application.resubmit')}
            onPress={() => resubmit.mutate({}, { onSuccess: () => triggerHaptic('success') })}
            isPending={resubmit.isPending}
            requiresConnection
          />
        </Footer>
      )}
      {!isRejected && nextStep && (
        <Footer>
          <Button
            label={t(`account.application.open${ROUTE_BY_STEP[nextStep.kind]}`)}
            trailingIcon="arrow-forward"
            onPress={() => openStep(nextStep.kind)}
          />
        </Footer>
      )}
    </>
  );
}
