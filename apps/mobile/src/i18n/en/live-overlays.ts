export const liveOverlays = {
  title: 'Overlays',
};
