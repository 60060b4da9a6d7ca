/** White icons keep a contrast of at least 3:1 on each. */
export const PROCESS_COLOURS = [
  { name: 'blue', hex: '#0284c7' },
  { name: 'purple', hex: '#7c3aed' },
  { name: 'orange', hex: '#ea580c' },
  { name: 'pink', hex: '#db2777' },
  { name: 'teal', hex: '#0d9488' },
  { name: 'gold', hex: '#a16207' },
  { name: 'red', hex: '#dc2626' },
  { name: 'olive', hex: '#4d7c0f' },
  { name: 'magenta', hex: '#c026d3' },
  { name: 'grey', hex: '#64748b' },
] as const;
