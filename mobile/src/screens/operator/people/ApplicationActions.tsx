import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ConfirmSheet, Footer, ReasonSheet, TextField } from '../../../components';
import { useApproveApplication, useRejectApplication } from '../../../queries/people';
import type { PersonResponse } from '../../../services/api/generated';
import { useActionSheet } from './useActionSheet';

/** The sheets outlive the buttons, so that they can report a decision that another operator made first. */
export function ApplicationActions({ person: { user, allowedActions } }: { person: PersonResponse }) {
  const { t } = useTranslation();
  const [approvalNote, setApprovalNote] = useState('');
  const approval = useActionSheet(useApproveApplication(), t('account.people.approve.done'));
  const rejection = useActionSheet(useRejectApplication(), t('account.people.reject.done'));
  const path = { id: user.id };
  return (
    <>
      {allowedActions.includes('decide_application') && (
        <Footer>
          <ButtonRow>
            <Button variant="danger" label={t('account.people.reject.action')} onPress={rejection.openSheet} />
            <Button label={t('account.people.approve.action')} onPress={approval.openSheet} />
          </ButtonRow>
        </Footer>
      )}
      <ConfirmSheet
        {...approval.sheetProps}
        title={t('account.people.approve.title', { name: user.name })}
        message={t('account.people.approve.message')}
        confirmLabel={t('account.people.approve.confirm')}
        onConfirm={() => approval.submitAction({ path, body: { note: approvalNote } })}
      >
        <TextField label={t('account.people.approve.note')} value={approvalNote} onChangeText={setApprovalNote} />
      </ConfirmSheet>
      <ReasonSheet
        {...rejection.sheetProps}
        title={t('account.people.reject.title')}
        message={t('account.people.reject.message', { name: user.name })}
        reasons={[t('account.people.reject.incomplete'), t('account.people.reject.unreachable')]}
        confirmLabel={t('account.people.reject.confirm')}
        onConfirm={(note) => rejection.submitAction({ path, body: { note } })}
        isDestructive
      />
    </>
  );
}
