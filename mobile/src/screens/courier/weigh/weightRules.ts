import type { TFunction } from 'i18next';

import { parseWeight } from '../../../utils/parseWeight';

/** Validates the notation only. The range is the server's rule, which the price preview reports. */
export function createWeightRules(t: TFunction, { isRequired }: { isRequired: boolean }) {
  return {
    validate(text: string): string | true {
      if (text.trim() === '') return !isRequired || t('courier.weigh.weightRequired');
      return parseWeight(text) !== null || t('common.field.invalidWeight');
    },
  };
}
