export const readings = {
  title: 'Readings',
};
