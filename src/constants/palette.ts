/** Brand colours. Separate from the theme so that scripts/assets can import them under Node. */
export const palette = {
  black: '#0A0A0A',
  white: '#FFFFFF',
  gold: '#C9A84C',
  goldLight: '#E2C97E',
  goldDark: '#8B6914',
  bronze: '#3A2D0C',
} as const;
