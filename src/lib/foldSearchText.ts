/** Removes case and accents, for comparing a query with a text. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function matchesSearch(query: string, texts: (string | undefined)[]): boolean {
  return foldSearchText(texts.join('\n')).includes(foldSearchText(query));
}
