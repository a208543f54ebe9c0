import { useTranslation } from 'react-i18next';

import { Button, Column, Footer } from '../../../components';
import { spacing } from '../../../constants/theme';
import { JobLinks } from './JobLinks';
import type { JobActionsProps } from './sheetProps';
import { useNextAction } from './useNextAction';

export function JobFooter({ order, onOpenSheet, hasLinks }: JobActionsProps & { hasLinks: boolean }) {
  const { t } = useTranslation();
  const { primary } = useNextAction(order, () => onOpenSheet('handover'));
  const waitLabel = t(
    order.priceApproval === 'pending' ? 'courier.actions.awaitApproval' : 'courier.actions.awaitPayment',
  );

  return (
    <Footer>
      <Column style={hasLinks && { marginBottom: -spacing.sm }}>
        {primary ? (
          <Button {...primary} requiresConnection />
        ) : (
          <Button label={waitLabel} icon="hourglass-outline" onPress={() => {}} isDisabled />
        )}
        {hasLinks && <JobLinks order={order} onOpenSheet={onOpenSheet} />}
      </Column>
    </Footer>
  );
}
