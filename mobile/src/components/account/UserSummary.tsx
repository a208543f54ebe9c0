import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { UserResponse } from '../../services/api/generated';
import { Avatar } from '../display/Avatar';
import { ListRow } from '../display/ListRow';

/** The user's photo, name and role, for a slate header. */
export function UserSummary({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <ListRow
      leading={<Avatar name={user.name} photoUrl={user.photoUrl} size={60} />}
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
