import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  Column,
  ErrorNotice,
  FieldError,
  Footer,
  Notice,
  ScrollBody,
  StarsInput,
  Text,
  TextField,
  triggerHaptic,
} from '../../../components';
import { useFormScroll } from '../../../components/layout/useFormScroll';
import { DiscardSheet } from '../../../components/forms/DiscardSheet';
import { useOrderText } from '../../../components/orders/useOrderText';
import limits from '../../../constants/limits.generated.json';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useReviewOrder } from '../../../queries/orderActions';
import type { OrderSummary } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import { useNavigationActions } from './useNavigationActions';

const MAX_NEGATIVE_STARS = 2;
/** Indexed by the star count minus 1. */
const VERDICTS = ['poor', 'fair', 'okay', 'good', 'excellent'] as const;

export function RatingForm({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatService, formatOrderQuantity } = useOrderText();
  const { complain } = useNavigationActions(order);
  const [stars, setStars] = useState(0);
  const [comment, setComment] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { scrollRef, scrollToTop } = useFormScroll();
  const review = useReviewOrder(order.id);
  const guard = useDiscardGuard(comment.trim() !== '');
  const question = t('orders.rate.question', { shop: order.partner.name });
  const verdict = VERDICTS[stars - 1];

  function revealStars(): void {
    Keyboard.dismiss();
    scrollToTop();
  }

  function submitRating(): void {
    setIsSubmitted(true);
    if (!verdict) {
      revealStars();
      return;
    }
    review.mutate({ stars, comment: comment.trim() || undefined }, { onSuccess: () => triggerHaptic('success') });
  }

  return (
    <>
      <ScrollBody ref={scrollRef}>
        <Card padding="lg">
          <Column align="center" gap="sm">
            <Avatar name={order.partner.name} photoUrl={order.partner.photoUrl} size={72} isShop />
            <Column>
              <Text role="heading" variant="heading" align="center">
                {question}
              </Text>
              <Text color="textMuted" align="center">
                {joinDetails(formatService(order), formatOrderQuantity(order))}
              </Text>
            </Column>
            <StarsInput label={question} value={stars} onChange={setStars} />
            {isSubmitted && !verdict ? (
              <FieldError message={t('orders.rate.starsRequired')} />
            ) : (
              <Text variant="bodyStrong" color={verdict ? 'text' : 'textMuted'}>
                {verdict ? t(`orders.rate.verdicts.${verdict}`) : t('orders.rate.prompt')}
              </Text>
            )}
          </Column>
        </Card>
        <Card>
          <TextField
            label={t('orders.rate.commentLabel')}
            placeholder={t('orders.rate.commentPlaceholder')}
            hint={t('orders.rate.commentHint')}
            value={comment}
            onChangeText={setComment}
            maxLength={limits.maxLongTextLength}
            multiline
          />
        </Card>
        {verdict && stars <= MAX_NEGATIVE_STARS && <Notice message={t('orders.rate.problemHint')} action={complain} />}
      </ScrollBody>
      <Footer>
        <ErrorNotice error={review.error} />
        <Button
          label={t('orders.rate.submit')}
          onPress={submitRating}
          isPending={review.isPending}
          requiresConnection
        />
      </Footer>
      <DiscardSheet guard={guard} />
    </>
  );
}
