/** Jest runs on Node, which has all of these. Each test file has its own `Array` and `Intl`. */
export function removeWhatHermesLacks() {
  delete Array.prototype.toSorted;
  for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'])
    delete Intl[name];
}

/** A browser shows a string that stands directly in a view. A phone reports an error. */
export function textOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (!node || node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(textOutsideText);
}
