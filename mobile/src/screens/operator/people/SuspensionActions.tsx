import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, ReasonSheet } from '../../../components';
import { useReinstateUser, useSuspendUser } from '../../../queries/people';
import type { PersonResponse } from '../../../services/api/generated';
import { useActionSheet } from '../useActionSheet';

export function SuspensionActions({ person: { user, allowedActions } }: { person: PersonResponse }) {
  const { t } = useTranslation();
  const suspension = useActionSheet(useSuspendUser(), t('account.people.suspend.done'));
  const reinstatement = useActionSheet(useReinstateUser(), t('account.people.reinstate.done'));
  const path = { id: user.id };
  return (
    <>
      {allowedActions.includes('suspend') && (
        <Button
          variant="danger"
          icon="ban"
          label={t('account.people.suspend.action')}
          onPress={suspension.openSheet}
          requiresConnection
        />
      )}
      {allowedActions.includes('reinstate') && (
        <Button label={t('account.people.reinstate.action')} onPress={reinstatement.openSheet} requiresConnection />
      )}
      <ReasonSheet
        {...suspension.sheetProps}
        title={t('account.people.suspend.title', { name: user.name })}
        message={t(
          user.role === 'operator' ? 'account.people.suspend.operatorMessage' : 'account.people.suspend.message',
        )}
        confirmLabel={t('account.people.suspend.confirm')}
        onConfirm={(note) => suspension.submitAction({ path, body: { note } })}
        isDestructive
      />
      <ConfirmSheet
        {...reinstatement.sheetProps}
        title={t('account.people.reinstate.title', { name: user.name })}
        message={t('account.people.reinstate.message')}
        confirmLabel={t('account.people.reinstate.confirm')}
        onConfirm={() => reinstatement.submitAction({ path })}
      />
    </>
  );
}
