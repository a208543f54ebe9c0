import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Footnote, SectionLabel } from '../../../components';
import type { OrderSummary } from '../../../services/api/generated';

export function TranscriptLink({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel title={t('operator.transcript.title')} />
      <Card>
        <Footnote icon="lock-closed-outline" message={t('operator.transcript.notice')} />
        <Button
          variant="outline"
          size="small"
          icon="chatbubbles-outline"
          label={t('operator.transcript.read')}
          onPress={() => navigation.navigate('Transcript', { orderId: order.id, orderCode: order.code })}
          requiresConnection
        />
      </Card>
    </>
  );
}
