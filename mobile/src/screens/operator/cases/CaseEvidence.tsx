import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, QueryView, ServiceTile } from '../../../components';
import { ComplaintLinks } from '../../../components/complaints/ComplaintLinks';
import { CloseNotice } from '../../../components/orders/CloseNotice';
import { useOrderText } from '../../../components/orders/useOrderText';
import { useOperatorOrderDetails } from '../../../queries/operatorOrders';
import { useOrder } from '../../../queries/orders';
import { joinDetails } from '../../../utils/joinDetails';
import { OrderEvidence } from '../orders/OrderEvidence';
import { OrderParties } from '../orders/OrderParties';
import { CaseEvidenceSkeleton } from './caseSkeletons';
import { TranscriptLink } from './TranscriptLink';

export function CaseEvidence({ caseId, orderId }: { caseId: string; orderId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatService, formatStatus } = useOrderText();
  const details = useOperatorOrderDetails(orderId).data;
  return (
    <QueryView query={useOrder(orderId)} skeleton={<CaseEvidenceSkeleton />} isInline>
      {(order) => (
        <>
          <Card>
            <ListRow
              leading={<ServiceTile kind={order.serviceKind} />}
              title={t('operator.cases.order', { code: order.code })}
              subtitle={joinDetails(formatService(order), formatStatus(order))}
              onPress={() => navigation.navigate('OrderDetail', { orderId })}
            />
          </Card>
          <CloseNotice order={order} />
          <ComplaintLinks
            title={t('operator.evidence.otherCases')}
            complaints={details?.cases.filter(({ id }) => id !== caseId) ?? []}
            onOpen={(id) => navigation.dispatch(StackActions.push('Case', { caseId: id }))}
          />
          <TranscriptLink order={order} />
          <OrderEvidence order={order} />
          <OrderParties order={order} partnerPhone={details?.partnerPhone} />
        </>
      )}
    </QueryView>
  );
}
