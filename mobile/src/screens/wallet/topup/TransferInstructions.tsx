import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Footer, ListRow, Notice, ScrollBody, SectionLabel } from '../../../components';
import { DiscardSheet } from '../../../components/forms/DiscardSheet';
import { PhotoField } from '../../../components/photos/PhotoField';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { invalidateTags } from '../../../queries/queryClient';
import { useSetTransferReceipt } from '../../../queries/wallet';
import { getErrorMessage } from '../../../services/api/errors';
import type { TransactionResponse } from '../../../services/api/generated';
import { CancelTopupButton } from './CancelTopupButton';
import { TransferCard } from './TransferCard';

const STEPS = [
  { key: 'send', icon: 'business-outline' },
  { key: 'reference', icon: 'create-outline' },
  { key: 'wait', icon: 'notifications-outline' },
] as const;

export function TransferInstructions({ topup }: { topup: TransactionResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setReceipt = useSetTransferReceipt(topup.id);
  const [isUploading, setIsUploading] = useState(false);
  const guard = useDiscardGuard(isUploading);

  return (
    <>
      <ScrollBody onRefresh={() => invalidateTags('wallet')}>
        <TransferCard topup={topup} hasAmountRow />
        <Card>
          <PhotoField
            label={t('wallet.transfer.receipt')}
            hint={t('wallet.transfer.receiptHint')}
            value={setReceipt.isPending ? setReceipt.variables : topup.receiptPhotoUrl}
            onChange={(photoUrl) => setReceipt.mutate(photoUrl)}
            onPendingChange={setIsUploading}
          />
          {setReceipt.isError && (
            <Notice
              tone="danger"
              message={getErrorMessage(setReceipt.error)}
              action={{ label: t('common.retry'), onPress: () => setReceipt.mutate(setReceipt.variables) }}
            />
          )}
        </Card>
        <SectionLabel title={t('wallet.transfer.stepsTitle')} />
        <Card isDivided>
          {STEPS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`wallet.transfer.steps.${key}.title`)}
              subtitle={t(`wallet.transfer.steps.${key}.message`, { holder: topup.accountHolder })}
            />
          ))}
        </Card>
        <CancelTopupButton topupId={topup.id} />
      </ScrollBody>
      <Footer>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </Footer>
      <DiscardSheet guard={guard} />
    </>
  );
}
