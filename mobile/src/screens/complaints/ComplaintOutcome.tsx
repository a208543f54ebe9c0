import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, SectionLabel, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import type { ComplaintResponse } from '../../services/api/generated';

/** The payout and the operator's note. Renders nothing until `complaint` is decided. */
export function ComplaintOutcome({ complaint: { payout, isClaim, resolutionNote } }: { complaint: ComplaintResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSignedRupiah } = useFormat();
  return (
    <>
      {payout !== null && (
        <Card>
          <ListRow
            icon={isClaim ? 'shield-checkmark' : 'wallet'}
            tone="success"
            minTitleWidth={120}
            title={t(isClaim ? 'complaints.payout' : 'complaints.refund')}
            subtitle={t('complaints.detail.addedToBalance')}
            trailing={
              <Text variant="heading" color="success">
                {formatSignedRupiah(payout)}
              </Text>
            }
          />
          <Button
            variant="outline"
            size="small"
            label={t('complaints.detail.viewWallet')}
            onPress={() => navigation.navigate('Transactions')}
          />
        </Card>
      )}
      {resolutionNote !== null && (
        <>
          <SectionLabel title={t('complaints.detail.note')} />
          <Card>
            <Text selectable>{resolutionNote}</Text>
          </Card>
        </>
      )}
    </>
  );
}
