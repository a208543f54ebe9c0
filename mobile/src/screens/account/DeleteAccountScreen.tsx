import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ConfirmSheet,
  Footer,
  FooterSkeleton,
  IconRowsSkeleton,
  ListRow,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  SectionLabel,
  SectionLabelSkeleton,
  showSuccessToast,
  StackHeader,
} from '../../components';
import { useDeleteMe, useDeletionBlockers } from '../../queries/account';
import { useCurrentUser } from '../../queries/session';
import { DeletionBlockerRow } from './DeletionBlockerRow';

function DeleteButton({ isBlocked }: { isBlocked: boolean }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMe = useDeleteMe(() => showSuccessToast(t('account.deletion.done')));
  return (
    <>
      <Button
        variant="destructive"
        label={t('account.deletion.action')}
        onPress={() => setIsConfirming(true)}
        disabledReason={isBlocked ? t('account.deletion.blockedReason') : undefined}
        requiresConnection={!isBlocked}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        confirmLabel={t('account.deletion.confirm')}
        onConfirm={() => deleteMe.mutate({})}
        isPending={deleteMe.isPending}
        error={deleteMe.error}
        isDestructive
      />
    </>
  );
}

function DeletionSkeleton() {
  return (
    <>
      <SectionLabelSkeleton />
      <IconRowsSkeleton count={2} />
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const blockersQuery = useDeletionBlockers();
  return (
    <Screen header={<StackHeader title={t('account.deletion.title')} />}>
      <QueryView query={blockersQuery} skeleton={<DeletionSkeleton />} footerSkeleton={<FooterSkeleton />}>
        {(blockers) => (
          <>
            <ScrollBody onRefresh={blockersQuery.refetch}>
              {blockers.length > 0 && (
                <>
                  <Notice
                    tone="warning"
                    title={t('account.deletion.blockedTitle')}
                    message={t('account.deletion.blockedMessage')}
                  />
                  <Card isDivided>
                    {blockers.map((blocker) => (
                      <DeletionBlockerRow key={`${blocker.kind}:${blocker.id}`} blocker={blocker} />
                    ))}
                  </Card>
                </>
              )}
              <SectionLabel title={t('account.deletion.consequences')} />
              <Card isDivided>
                <ListRow
                  icon="trash"
                  tone="danger"
                  title={t('account.deletion.erasedTitle')}
                  subtitle={t(`account.deletion.erased.${role}`)}
                />
                <ListRow
                  icon="archive"
                  title={t('account.deletion.keptTitle')}
                  subtitle={t(`account.deletion.kept.${role}`)}
                />
              </Card>
            </ScrollBody>
            <Footer>
              <DeleteButton isBlocked={blockers.length > 0} />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
