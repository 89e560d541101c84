export const skyView = {
  title: 'Sky view',
};
