import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, CircleSkeleton, Column, ListRow, Row, TextSkeleton } from '../../components';
import { CallButton } from '../../components/chat/CallButton';
import { useFormat } from '../../hooks/useFormat';
import type { Role } from '../../services/api/generated';

type Party = { id: string; role: Role; name: string; phone: string | null; photoUrl?: string | null };

/** Opens the account of `party`, with a call button beside it. */
export function PartyRow({ party: { id, role, name, phone, photoUrl }, isShop }: { party: Party; isShop?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPhone } = useFormat();
  const roleLabel = t(`common.roles.${role}`);
  return (
    <Row>
      <Column flex={1}>
        <ListRow
          leading={<Avatar name={name} photoUrl={photoUrl} isShop={isShop} />}
          title={name}
          titleLines={2}
          subtitle={phone ? `${roleLabel}\n${formatPhone(phone)}` : roleLabel}
          onPress={() => navigation.navigate('Person', { userId: id })}
          hasChevron={false}
        />
      </Column>
      {phone ? <CallButton name={name} phone={phone} /> : null}
    </Row>
  );
}

export function PartyRowSkeleton() {
  return (
    <Row gap="md">
      <CircleSkeleton />
      <Column flex={1}>
        <TextSkeleton width="55%" />
        <TextSkeleton variant="caption" width="30%" />
        <TextSkeleton variant="caption" width="50%" />
      </Column>
      <CircleSkeleton />
    </Row>
  );
}
