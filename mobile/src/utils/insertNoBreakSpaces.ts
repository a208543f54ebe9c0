export const NO_BREAK_SPACE = '\u00A0';

/** Excludes amounts and times, which have no unit and would form a word too long for large text. */
const QUANTITY_PATTERN = /((?:^|\s)\d{1,3}(?:[.,]\d)?) (?=[a-z])/g;
const DAY_MONTH_PATTERN = /((?:^|\s)\d{1,2}) (?=[A-Z][a-z]{2}\b)/g;
const HOUSE_NUMBER_PATTERN = /\bNo\. (?=\d)/g;
const VEHICLE_PLATE_PATTERN = /\b[A-Z]{1,2} \d{1,4} [A-Z]{1,3}\b/g;

/** Prevents a line break inside a quantity, date, house number or vehicle plate, and before a `joinDetails` separator. */
export function insertNoBreakSpaces(text: string): string {
  return text
    .replace(QUANTITY_PATTERN, `$1${NO_BREAK_SPACE}`)
    .replace(DAY_MONTH_PATTERN, `$1${NO_BREAK_SPACE}`)
    .replace(HOUSE_NUMBER_PATTERN, `No.${NO_BREAK_SPACE}`)
    .replace(VEHICLE_PLATE_PATTERN, (plate) => plate.replaceAll(' ', NO_BREAK_SPACE))
    .replaceAll(' ·', `${NO_BREAK_SPACE}·`);
}
