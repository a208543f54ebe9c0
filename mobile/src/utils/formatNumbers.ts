import type { TFunction } from 'i18next';

const SEPARATORS = { en: { group: ',', decimal: '.' }, id: { group: '.', decimal: ',' } };
const MINUS_SIGN = '−';

type ServicePricing = { kind: string; unit: 'kg' | 'item' };

export type NumberFormatters = {
  formatInteger: (value: number) => string;
  /** One decimal digit: `4.2`. */
  formatDecimal: (value: number) => string;
  formatRupiah: (amount: number) => string;
  /** `+Rp12,000` or `−Rp42,000`. */
  formatSignedRupiah: (amount: number) => string;
  /** A measured weight, always with one decimal digit: `5.0 kg`. */
  formatWeight: (weightKg: number) => string;
  formatDistance: (distanceKm: number) => string;
  formatRating: (rating: number) => string;
  /** The unit of a price: `kg`, `item` or `pair`. */
  formatUnit: (service: ServicePricing) => string;
  /** `4 kg`, `4.2 kg`, `1 item` or `2 pairs`. */
  formatQuantity: (quantity: number, service: ServicePricing) => string;
};

function getDisplayUnit({ kind, unit }: ServicePricing): 'kg' | 'item' | 'pair' {
  return kind === 'shoes' && unit === 'item' ? 'pair' : unit;
}

/** Formats without `Intl`, whose output on Hermes varies by device. */
export function createNumberFormatters(language: keyof typeof SEPARATORS, t: TFunction): NumberFormatters {
  const separators = SEPARATORS[language];

  function formatInteger(value: number): string {
    return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, separators.group);
  }

  function formatDecimal(value: number): string {
    return (Math.round(value * 10) / 10).toFixed(1).replace('.', separators.decimal);
  }

  function formatRupiah(amount: number): string {
    return `${amount < 0 ? MINUS_SIGN : ''}Rp${formatInteger(Math.abs(amount))}`;
  }

  function formatQuantity(quantity: number, service: ServicePricing): string {
    const unit = getDisplayUnit(service);
    if (unit === 'kg') return `${Number.isInteger(quantity) ? quantity : formatDecimal(quantity)} kg`;
    return t(unit === 'pair' ? 'common.pairs' : 'common.items', { count: quantity });
  }

  return {
    formatInteger,
    formatDecimal,
    formatRupiah,
    formatQuantity,
    formatSignedRupiah: (amount) => `${amount > 0 ? '+' : ''}${formatRupiah(amount)}`,
    formatWeight: (weightKg) => `${formatDecimal(weightKg)} kg`,
    formatDistance: (distanceKm) => `${formatDecimal(distanceKm)} km`,
    formatRating: formatDecimal,
    formatUnit: (service) => t(`common.units.${getDisplayUnit(service)}`),
  };
}
