import type { PlaceResponse } from '../../services/api/generated';

// A number without "No." may belong to the street's own name, as in "Tubagus Ismail 8".
const HOUSE_NUMBER_PATTERN = /\b(?:no|nomor)\.?\s*(\d+[a-z]?)\b/i;

/** Returns the place's name, followed by the house number in `query` when the place is a street. */
export function appendHouseNumber({ name, kind }: Pick<PlaceResponse, 'name' | 'kind'>, query: string): string {
  const houseNumber = HOUSE_NUMBER_PATTERN.exec(query)?.[1];
  return kind === 'street' && houseNumber ? `${name} No. ${houseNumber.toUpperCase()}` : name;
}
