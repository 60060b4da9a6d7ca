/** Drawn over satellite imagery, which is the same in both themes. */
export const MAP_COLOURS = {
  ground: '#565e69',
  pin: '#4f46e5',
  outline: '#ffffff',
  accuracyFill: 'rgba(129, 140, 248, 0.35)',
  accuracyStroke: '#c7d2fe',
  user: '#0ea5e9',
  userHalo: 'rgba(14, 165, 233, 0.35)',
};
