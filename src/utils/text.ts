/** An integer with thousands separators: "10,000". */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 card", "1,200 cards". */
export function pluralize(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that have a value: "2023 Apex · #27". */
export function joinParts(
  parts: (string | number | false | null | undefined)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}
