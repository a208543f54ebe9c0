import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { UserResponse } from '../../services/api/generated';
import { CircleSkeleton, Skeleton } from '../data/Skeleton';
import { Avatar } from '../display/Avatar';
import { ListRow } from '../display/ListRow';
import { Column, Row } from '../primitives/Flex';

const AVATAR_SIZE = 60;

/** Reserves the height of `UserSummary` in the header while the user loads. */
export function UserSummarySkeleton() {
  return (
    <Row gap="md">
      <CircleSkeleton size={AVATAR_SIZE} color="onPrimaryFill" />
      <Column flex={1} gap="sm">
        <Skeleton width="45%" height={18} color="onPrimaryFill" />
        <Skeleton width="65%" height={12} color="onPrimaryFill" />
      </Column>
    </Row>
  );
}

/** The user's photo, name and role, for a slate header. */
export function UserSummary({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <ListRow
      leading={<Avatar name={user.name} photoUrl={user.photoUrl} size={AVATAR_SIZE} />}
      title={user.name}
      titleVariant="heading"
      titleLines={2}
      titleColor="onPrimary"
      subtitle={t('account.profile.memberSince', {
        role: t(`common.roles.${user.role}`),
        date: formatDate(user.createdAt, 'MMMM YYYY'),
      })}
      subtitleColor="onPrimaryMuted"
    />
  );
}
