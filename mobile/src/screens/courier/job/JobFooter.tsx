import { useTranslation } from 'react-i18next';

import { Button, Column, Footer, Row } from '../../../components';
import { spacing } from '../../../constants/theme';
import type { OrderSummary } from '../../../services/api/generated';
import type { JobSheetName } from './sheetProps';
import { useNextAction } from './useNextAction';

export function JobFooter({ order, onOpenSheet }: { order: OrderSummary; onOpenSheet: (name: JobSheetName) => void }) {
  const { t } = useTranslation();
  const { primary, secondary } = useNextAction(order, () => onOpenSheet('handover'));
  // A suspended courier can read the job but has no actions.
  if (order.allowedActions.length === 0) return null;

  const waitLabel = t(
    order.priceApproval === 'pending' ? 'courier.actions.awaitApproval' : 'courier.actions.awaitPayment',
  );

  return (
    <Footer>
      <Column style={{ marginBottom: -spacing.sm }}>
        {primary ? (
          <Button {...primary} requiresConnection />
        ) : (
          <Button label={waitLabel} icon="hourglass-outline" onPress={() => {}} isDisabled />
        )}
        <Row justify="space-around" isWrapping style={{ rowGap: 0 }}>
          {secondary && <Button variant="link" {...secondary} />}
          <Button variant="link" label={t('courier.problems.title')} onPress={() => onOpenSheet('problems')} />
        </Row>
      </Column>
    </Footer>
  );
}
