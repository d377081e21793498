/** Characters of an ingredient list that are read. The rest stays unknown. */
export const MAX_INGREDIENTS_LENGTH = 20_000;
