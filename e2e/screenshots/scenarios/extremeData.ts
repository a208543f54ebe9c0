import type { Role } from '../../../mobile/src/services/api/generated';
import type { Account } from '../../support/accounts';
import { topUpBalance } from '../../support/money';
import type { OrderStage } from '../../support/orderStages';
import { API_URL, createAccount, factory, type Arrange } from './accounts';
import { createOpenShop } from './marketplace';
import { arrangeOrder, sendMessage, type OrderUpdate } from './orders';

const MAX_NAME_LENGTH = 100;
const MAX_NOTE_LENGTH = 500;
const MAX_TOPUP_AMOUNT = 5_000_000;
// 50 kg at this price is Rp5,000,000.
const UNIT_PRICE = 100_000;
const CUSTOMER_POINT = { lat: -6.9995, lng: 107.5545 };

function repeatText(text: string, length: number): string {
  return `${''.padEnd(length - 1, `${text} `)}a`;
}

const PERSON_NAME = repeatText('Raden Mas Bagaskara Kusumawardhana Hadiningrat', MAX_NAME_LENGTH);
const SHOP_NAME = repeatText('Laundry Kiloan Bersih Wangi Sepanjang Masa', MAX_NAME_LENGTH);
const ADDRESS = repeatText('Jl. Raya Soreang-Banjaran, Komplek Bumi Parahyangan Kencana Blok C7 No. 128', 200);
const NOTE = repeatText('Pisahkan kemeja putih, jangan pakai pewangi, dan lipat handuk menjadi tiga.', MAX_NOTE_LENGTH);

async function createCustomer(): Promise<Account> {
  const customer = await createAccount('customer', 'new', PERSON_NAME);
  const label = repeatText('Rumah kontrakan belakang masjid', MAX_NAME_LENGTH);
  await customer.api.createAddress({ body: { label, text: ADDRESS, ...CUSTOMER_POINT, note: NOTE } });
  await topUpBalance(customer, MAX_TOPUP_AMOUNT, API_URL);
  return customer;
}

export const sendLongMessages: OrderUpdate = async ({ customer, partner, order }) => {
  await sendMessage(partner, order.id, NOTE);
  await sendMessage(customer, order.id, 'w'.repeat(MAX_NAME_LENGTH));
};

/** Creates a 50 kg order whose parties have names of the maximum length and no photos. */
export function arrangeExtremeOrder(role: Role, stage: OrderStage, update?: OrderUpdate): Arrange {
  return async () => {
    const [customer, partner, courier] = await Promise.all([
      createCustomer(),
      createOpenShop(PERSON_NAME, { name: SHOP_NAME, addressText: ADDRESS }, UNIT_PRICE),
      factory.createCourier(PERSON_NAME),
    ]);
    const load = { estimatedKg: 50, weightKg: 50, insured: true, notes: NOTE };
    const { account, params } = await arrangeOrder(role, stage, { customer, partner, courier, ...load, update })();
    const transfer = await customer.api.createTopup({
      body: { amount: MAX_TOPUP_AMOUNT, method: 'bank_transfer', bankCode: '014' },
    });
    const shop = await partner.api.getShop();
    return { account, params: { ...params, partnerId: shop.id, userId: partner.user.id, transferId: transfer.id } };
  };
}
