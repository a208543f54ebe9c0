import { useTranslation } from 'react-i18next';

import { Card, CircleSkeleton, IconButton, ListRow, Row, SkeletonRow } from '../../../components';
import { CallButton } from '../../../components/chat/CallButton';
import { getAddressPoint } from '../../../components/orders/getAddressPoint';
import type { OrderSummary } from '../../../services/api/generated';
import { getFirstName } from '../../../utils/getFirstName';
import { joinDetails } from '../../../utils/joinDetails';
import { openDirections } from './directions';

export function CustomerSummary({ order: { customer, address } }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const point = getAddressPoint(address);

  return (
    <Card>
      <ListRow
        title={joinDetails(getFirstName(customer.name), address.text)}
        titleLines={3}
        subtitle={address.note}
        subtitleLines={2}
        trailing={
          <Row>
            {point && (
              <IconButton
                icon="navigate-outline"
                label={t('courier.job.navigateTo', { place: customer.name })}
                onPress={() => openDirections(point)}
              />
            )}
            {customer.phone ? <CallButton name={customer.name} phone={customer.phone} /> : null}
          </Row>
        }
      />
    </Card>
  );
}

export function CustomerSummarySkeleton() {
  return (
    <Card>
      <SkeletonRow
        leading={null}
        trailing={
          <Row>
            <CircleSkeleton />
            <CircleSkeleton />
          </Row>
        }
      />
    </Card>
  );
}
