import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  Icon,
  ListRow,
  Screen,
  ScrollBody,
  SectionLabel,
  StackHeader,
  Text,
  Touchable,
} from '../../components';
import { SupportContacts } from '../../components/account/SupportContacts';
import { useFormat } from '../../hooks/useFormat';
import type { faq } from '../../locales/en/faq';
import { useConfig } from '../../queries/config';
import { useCurrentUser } from '../../queries/session';
import type { Role } from '../../services/api/generated';

type Topic = keyof typeof faq;

const TOPICS_BY_ROLE: Record<Role, Topic[]> = {
  customer: ['price', 'payment', 'cancellation', 'damage', 'topup', 'withdrawal', 'codes'],
  partner: ['acceptance', 'partnerEarnings', 'withdrawal', 'codes'],
  courier: ['courierEarnings', 'absentCustomer', 'wrongWeight', 'withdrawal', 'codes'],
  operator: ['resetCode', 'codes'],
};

function Answer({ topic }: { topic: Topic }) {
  const { t } = useTranslation();
  const { formatQuantity, formatRupiah } = useFormat();
  const pricing = useConfig()?.pricing;
  if (!pricing) return null;
  return (
    <Text color="textMuted">
      {t(`account.faq.${topic}.answer`, {
        minWeight: formatQuantity(pricing.minBillableKg, { kind: 'wash_fold', unit: 'kg' }),
        baseFee: formatRupiah(pricing.baseDeliveryFee),
        approvalPercent: pricing.approvalThresholdPercent,
      })}
    </Text>
  );
}

export function HelpScreen() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const [expandedTopic, setExpandedTopic] = useState<Topic | null>(null);
  return (
    <Screen header={<StackHeader title={t('account.help.title')} />}>
      <ScrollBody>
        <SupportContacts title={t('account.help.contact')} />
        <SectionLabel title={t('account.help.questions')} />
        <Card isDivided gap="sm">
          {TOPICS_BY_ROLE[role].map((topic) => {
            const isExpanded = topic === expandedTopic;
            return (
              <Column key={topic}>
                <Touchable aria-expanded={isExpanded} onPress={() => setExpandedTopic(isExpanded ? null : topic)}>
                  <ListRow
                    title={t(`account.faq.${topic}.question`)}
                    trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
                  />
                </Touchable>
                {isExpanded && <Answer topic={topic} />}
              </Column>
            );
          })}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
