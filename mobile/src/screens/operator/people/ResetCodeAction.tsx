import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ConfirmSheet, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useIssueResetCode } from '../../../queries/people';
import type { UserResponse } from '../../../services/api/generated';

export function ResetCodeAction({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const { formatPhone, formatTime } = useFormat();
  const [isVisible, setIsVisible] = useState(false);
  const issueResetCode = useIssueResetCode();
  const resetCode = issueResetCode.data;
  const closeSheet = () => setIsVisible(false);

  function openSheet(): void {
    issueResetCode.reset();
    setIsVisible(true);
  }

  const stepProps = resetCode
    ? {
        title: t('account.people.resetCode.issuedTitle', { name: user.name }),
        message: t('account.people.resetCode.issuedMessage', { time: formatTime(resetCode.expiresAt) }),
        confirmLabel: t('common.done'),
        onConfirm: closeSheet,
        hasCancelButton: false,
        requiresConnection: false,
      }
    : {
        title: t('account.people.resetCode.title'),
        message: t('account.people.resetCode.message', { phone: formatPhone(user.phone ?? '') }),
        confirmLabel: t('account.people.resetCode.confirm'),
        onConfirm: () => issueResetCode.mutate({ path: { id: user.id } }),
      };

  return (
    <>
      <Button
        variant="outline"
        icon="key-outline"
        label={t('account.people.resetCode.action')}
        onPress={openSheet}
        requiresConnection
      />
      <ConfirmSheet
        {...stepProps}
        isVisible={isVisible}
        onClose={closeSheet}
        isPending={issueResetCode.isPending}
        error={issueResetCode.error}
      >
        {resetCode && (
          <Card variant="muted">
            <Text variant="display" align="center">
              {[...resetCode.code].join(' ')}
            </Text>
          </Card>
        )}
      </ConfirmSheet>
    </>
  );
}
