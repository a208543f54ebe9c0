import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components';
import { CallButton } from '../../components/chat/CallButton';
import type { ChatThreadResponse } from '../../services/api/generated';
import { joinDetails } from '../../utils/joinDetails';

export function ChatHeader({ thread }: { thread: ChatThreadResponse | undefined }) {
  const { t } = useTranslation();
  if (!thread) return <StackHeader title={t('chat.title')} />;
  const { name, role, phone } = thread.peer;
  return (
    <StackHeader
      title={name}
      subtitle={joinDetails(t(`common.roles.${role}`), thread.orderCode)}
      trailing={phone ? <CallButton variant="header" name={name} phone={phone} /> : null}
    />
  );
}
