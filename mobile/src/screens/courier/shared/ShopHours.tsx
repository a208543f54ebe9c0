import { useTranslation } from 'react-i18next';

import { Footnote, Notice } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { OpeningStatusResponse } from '../../../services/api/generated';

export function ShopHours({ isWithinHours, changesAt }: OpeningStatusResponse) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormat();
  const time = changesAt && formatDayTime(changesAt, { isMidSentence: true });
  if (isWithinHours) {
    return (
      <Footnote
        icon="time-outline"
        message={time ? t('courier.offers.shopOpenUntil', { time }) : t('courier.offers.shopOpenAllDay')}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="time"
      message={time ? t('courier.offers.shopOpensAt', { time }) : t('courier.offers.shopClosed')}
    />
  );
}
