/** The app icon: a meteor and a star under the dome of the sky, as filled SVG paths. */
export const logo = {
  size: 96,
  cornerRadius: 22,
  background: '#0A1326',
  shapes: [
    { fill: '#14376B', path: 'M14 62a34 34 0 0 1 68 0z' },
    { fill: '#74B9FF', path: 'M12 62a36 36 0 0 1 72 0h-4a32 32 0 0 0-64 0z' },
    { fill: '#EEF3FA', path: 'M14 66h68a2 2 0 0 1 0 4H14a2 2 0 0 1 0-4z' },
    { fill: '#FFC98A', path: 'M54 36L33.8 55.2a2.8 2.8 0 1 1-3.6-4.4z' },
    { fill: '#FFFFFF', path: 'M61 43q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7z' },
  ],
} as const;
