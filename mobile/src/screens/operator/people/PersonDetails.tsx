import { useTranslation } from 'react-i18next';

import { Avatar, Card, KeyValueRow, ListRow, Notice, SectionLabel } from '../../../components';
import { ApplicationSteps } from '../../../components/account/ApplicationSteps';
import { ContactCard } from '../../../components/account/ContactCard';
import { useFormat } from '../../../hooks/useFormat';
import type { PersonResponse, PersonShop } from '../../../services/api/generated';

function ShopSection({ shop }: { shop: PersonShop }) {
  const { t } = useTranslation();
  const { formatRating } = useFormat();
  return (
    <>
      <SectionLabel title={t('account.people.shop')} />
      <Card isDivided>
        <ListRow
          leading={<Avatar name={shop.name} photoUrl={shop.photoUrl} isShop />}
          title={shop.name}
          subtitle={shop.addressText || t('partner.shop.noAddress')}
        />
        {shop.ratingCount > 0 && (
          <KeyValueRow
            label={t('account.people.rating')}
            value={t('account.people.shopRating', { rating: formatRating(shop.ratingAvg), count: shop.ratingCount })}
          />
        )}
      </Card>
    </>
  );
}

export function PersonDetails({ person }: { person: PersonResponse }) {
  const { t } = useTranslation();
  const { formatInteger, formatRupiah } = useFormat();
  const { user, application, shop } = person;
  return (
    <>
      {user.statusNote ? (
        <Notice
          tone="danger"
          title={t(application ? 'account.people.rejectionNote' : 'account.people.suspensionNote')}
          message={user.statusNote}
        />
      ) : null}
      {application?.status === 'draft' && <Notice message={t('account.people.applicationDraft')} />}
      <ContactCard
        title={t('account.people.contact')}
        phone={user.phone}
        phoneLabel={t('account.phone')}
        email={user.email}
        emailLabel={t('account.email')}
      />
      {user.vehiclePlate ? (
        <>
          <SectionLabel title={t('account.people.vehicle')} />
          <Card>
            <ListRow icon="bicycle" title={t('account.vehiclePlate')} subtitle={user.vehiclePlate} />
          </Card>
        </>
      ) : null}
      {shop && <ShopSection shop={shop} />}
      {application && (
        <>
          <SectionLabel title={t('account.people.application')} />
          <ApplicationSteps steps={application.steps} />
        </>
      )}
      {!application && user.role !== 'operator' && (
        <>
          <SectionLabel title={t('account.people.overview')} />
          <Card>
            <KeyValueRow label={t('account.people.activeOrderCount')} value={formatInteger(person.activeOrderCount)} />
            <KeyValueRow label={t('account.people.orderCount')} value={formatInteger(person.orderCount)} />
            <KeyValueRow label={t('account.people.balance')} value={formatRupiah(person.balance)} />
          </Card>
        </>
      )}
    </>
  );
}
