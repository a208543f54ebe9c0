import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Footer, Row, SectionLabel, Text } from '../../../components';
import { ScreenFallback } from '../../../components/data/ScreenFallback';
import { WeeklyHoursList } from '../../../components/partners/WeeklyHoursList';
import { useActiveAddress } from '../../../hooks/useActiveAddress';
import type { ScreenProps } from '../../../navigation/types';
import { usePartner } from '../../../queries/partners';
import type { PartnerResponse } from '../../../services/api/generated';
import { OpeningBadge } from './OpeningBadge';
import { PartnerLayout } from './PartnerLayout';
import { PartnerProfileSkeleton } from './PartnerProfileSkeleton';
import { PartnerStatistics } from './PartnerStatistics';
import { PriceList } from './PriceList';
import { RecentReviews } from './RecentReviews';

function PartnerProfile({ partner, hasAddress }: { partner: PartnerResponse; hasAddress: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function getDisabledReason(): string | undefined {
    if (!partner.isOpen) return t('booking.slots.unavailable');
    if (partner.services.length === 0) return t('booking.partner.noServices');
    if (hasAddress && partner.distanceKm === null) return t('booking.partner.tooFar');
    return undefined;
  }

  function openOrderForm(serviceId?: string): void {
    navigation.navigate('NewOrder', { partnerId: partner.id, serviceId });
  }

  const disabledReason = getDisabledReason();
  const footer = (
    <Footer>
      <Button
        label={t('booking.partner.book')}
        trailingIcon="arrow-forward"
        disabledReason={disabledReason}
        onPress={openOrderForm}
      />
    </Footer>
  );
  return (
    <PartnerLayout partner={partner} footer={footer}>
      <Column gap="xs">
        <Row gap="xs" justify="space-between" isWrapping>
          <Text role="heading" variant="title">
            {partner.name}
          </Text>
          <OpeningBadge partner={partner} isDetailed />
        </Row>
        <Text variant="caption" color="textMuted">
          {partner.addressText}
        </Text>
      </Column>
      <PartnerStatistics partner={partner} />
      <PriceList services={partner.services} onSelect={disabledReason ? undefined : openOrderForm} />
      <RecentReviews partnerId={partner.id} />
      <SectionLabel title={t('booking.partner.hours')} />
      <Card>
        <WeeklyHoursList hours={partner.hours} />
      </Card>
    </PartnerLayout>
  );
}

export function PartnerProfileScreen({ route }: ScreenProps<'PartnerProfile'>) {
  const { t } = useTranslation();
  const { address } = useActiveAddress();
  const query = usePartner(route.params.partnerId, address);
  if (query.data) return <PartnerProfile partner={query.data} hasAddress={address !== undefined} />;
  return <ScreenFallback title={t('booking.partner.title')} query={query} skeleton={<PartnerProfileSkeleton />} />;
}
