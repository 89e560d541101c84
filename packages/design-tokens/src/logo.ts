/** The app icon: the Moon and stars under the dome of the sky, as filled SVG paths. */
export const logo = {
  size: 96,
  cornerRadius: 22,
  background: '#0A1326',
  shapes: [
    { fill: '#14376B', path: 'M14 62a34 34 0 0 1 68 0z' },
    { fill: '#74B9FF', path: 'M12 62a36 36 0 0 1 72 0h-4a32 32 0 0 0-64 0z' },
    { fill: '#EEF3FA', path: 'M14 66h68a2 2 0 0 1 0 4H14a2 2 0 0 1 0-4z' },
    { fill: '#FFC98A', path: 'M39 37a10 10 0 1 0 10.6 12.8A8.6 8.6 0 0 1 39 37z' },
    { fill: '#FFFFFF', path: 'M57 36q.9 5.1 6 6q-5.1.9-6 6q-.9-5.1-6-6q5.1-.9 6-6z' },
    { fill: '#FFFFFF', path: 'M66 50q.5 3 3.5 3.5q-3 .5-3.5 3.5q-.5-3-3.5-3.5q3-.5 3.5-3.5z' },
  ],
} as const;
