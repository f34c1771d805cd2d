// Hermes lacks these APIs. Removing them makes a test fail where a phone would.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'ListFormat', 'Locale']) {
  delete Intl[name];
}
delete Intl.supportedValuesOf;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
