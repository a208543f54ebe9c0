import { buildOrder } from '../../factories/orders';
import {
  buildOffer,
  buildPartner,
  buildPartnerSummary,
  buildQuote,
  buildReview,
  buildSlot,
} from '../../factories/partners';
import type { Handlers } from '../types';

export function createBookingState() {
  return {
    nearbyPartners: [buildPartnerSummary()],
    offers: [buildOffer()],
    partner: buildPartner(),
    reviews: [buildReview()],
    slots: [
      buildSlot('2027-01-11T09:00:00+07:00', false),
      buildSlot('2027-01-11T10:00:00+07:00'),
      buildSlot('2027-01-11T11:00:00+07:00'),
      buildSlot('2027-01-12T09:00:00+07:00'),
      buildSlot('2027-01-12T10:00:00+07:00'),
      buildSlot('2027-01-13T09:00:00+07:00'),
      buildSlot('2027-01-15T13:00:00+07:00'),
    ],
    quote: buildQuote(),
  };
}

export const bookingHandlers: Handlers = {
  listPartners: (_request, { nearbyPartners }) => ({ items: nearbyPartners, nextCursor: null }),
  listOffers: (_request, { offers }) => ({ items: offers, nextCursor: null }),
  getPartner: (_request, { partner }) => partner,
  listPartnerReviews: (_request, { reviews }) => ({ items: reviews, nextCursor: null }),
  listPartnerSlots: (_request, { slots }) => ({ items: slots, nextCursor: null }),
  quoteOrder: (_request, { quote }) => quote,
  createOrder({ body: { serviceId, addressId, slotStart } }, { orders }) {
    const order = buildOrder({ id: `order-${orders.length + 1}`, serviceId, addressId, slotStart });
    orders.unshift(order);
    return order;
  },
};
