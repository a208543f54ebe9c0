export const EMPTY_PAGE = { items: [], nextCursor: null };
