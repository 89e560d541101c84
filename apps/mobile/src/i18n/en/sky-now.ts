export const skyNow = {
  title: 'Sky now',
};
