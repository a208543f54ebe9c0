import { useTranslation } from 'react-i18next';

import { OnlineButtonRow } from '../../../components';
import type { DecisionName } from '../../../queries/queue';

const DECISIONS_BY_KIND = {
  topup: { approval: 'approveTopup', rejection: 'rejectTopup' },
  withdrawal: { approval: 'approveWithdrawal', rejection: 'rejectWithdrawal' },
  application: { approval: 'approveApplication', rejection: 'rejectApplication' },
} as const;

type DecisionButtonsProps = {
  kind: keyof typeof DECISIONS_BY_KIND;
  onSelect: (name: DecisionName) => void;
  size?: 'small';
};

export function DecisionButtons({ kind, onSelect, size }: DecisionButtonsProps) {
  const { t } = useTranslation();
  const { approval, rejection } = DECISIONS_BY_KIND[kind];
  return (
    <OnlineButtonRow
      buttons={[
        { variant: 'danger', size, label: t('operator.reject'), onPress: () => onSelect(rejection) },
        { size, label: t('operator.approve'), onPress: () => onSelect(approval) },
      ]}
    />
  );
}
