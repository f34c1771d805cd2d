/** The accent families: a text `color` token, and the classes of a solid fill and of a tinted background. */
export const TONES = {
  primary: { color: 'primary-text', fillClass: 'bg-primary', subtleClass: 'bg-primary-subtle' },
  lent: { color: 'lent', fillClass: 'bg-lent', subtleClass: 'bg-lent-subtle' },
  borrowed: { color: 'borrowed', fillClass: 'bg-borrowed', subtleClass: 'bg-borrowed-subtle' },
  warning: { color: 'warning', fillClass: 'bg-warning', subtleClass: 'bg-warning-subtle' },
  neutral: { color: 'foreground-muted', fillClass: 'bg-foreground-muted', subtleClass: 'bg-surface-raised' },
};
