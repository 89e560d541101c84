export const publicPages = {
  title: 'Public cameras',
};
