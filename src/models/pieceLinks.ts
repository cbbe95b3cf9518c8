import type { Piece } from "./piece";

export function buildImslpSearchUrl({ title, composer }: Piece): string {
  const query = new URLSearchParams({
    title: "Special:Search",
    search: `${composer} ${title}`.trim(),
  });
  return `https://imslp.org/index.php?${query.toString()}`;
}

/** True when the link's path ends in ".pdf". */
export function isPdfLink(link: string): boolean {
  return /^https?:\/\/[^/?#]+\/[^?#]*\.pdf([?#]|$)/i.test(link);
}

export function getLinkHost(link: string): string {
  return /^https?:\/\/(?:www\.)?([^/?#]+)/i.exec(link)?.[1] ?? link;
}
