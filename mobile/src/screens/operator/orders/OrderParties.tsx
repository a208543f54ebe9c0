import { useTranslation } from 'react-i18next';

import { Card, SectionLabel } from '../../../components';
import type { OrderSummary } from '../../../services/api/generated';
import { PartyRow } from '../PartyRow';

type OrderPartiesProps = { order: OrderSummary; partnerPhone?: string | null };

export function OrderParties({ order: { customer, partner, courier }, partnerPhone = null }: OrderPartiesProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={t('operator.evidence.people')} />
      <Card isDivided>
        <PartyRow party={{ ...customer, role: 'customer' }} />
        <PartyRow party={{ ...partner, role: 'partner', id: partner.ownerUserId, phone: partnerPhone }} isShop />
        {courier && <PartyRow party={{ ...courier, role: 'courier' }} />}
      </Card>
    </>
  );
}
