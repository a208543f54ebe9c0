import { useFormat } from '../../hooks/useFormat';
import { Card } from '../display/Card';
import { ListRow } from '../display/ListRow';
import { SectionLabel } from '../display/Section';
import { openLink } from './openLink';

type ContactCardProps = {
  title?: string;
  phone?: string | null;
  phoneLabel: string;
  email?: string | null;
  emailLabel: string;
};

// A local part may contain "?" and "&", which a mail app would read as header fields.
function createMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function ContactCard({ title, phone, phoneLabel, email, emailLabel }: ContactCardProps) {
  const { formatPhone } = useFormat();
  if (!phone && !email) return null;
  return (
    <>
      {title ? <SectionLabel title={title} /> : null}
      <Card isDivided>
        {phone ? (
          <ListRow
            icon="call"
            title={phoneLabel}
            subtitle={formatPhone(phone)}
            onPress={() => openLink(`tel:${phone}`)}
          />
        ) : null}
        {email ? (
          <ListRow icon="mail" title={emailLabel} subtitle={email} onPress={() => openLink(createMailUrl(email))} />
        ) : null}
      </Card>
    </>
  );
}
