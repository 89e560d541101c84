export const gallery = {
  title: 'Gallery',
  allNights: 'Last 7 nights',
  period: { label: 'Time of day', all: 'All', night: 'Night', day: 'Day' },
  emptyTitle: 'No images yet',
  emptyMessage: 'Images appear here as soon as the camera sends them.',
  noMatchTitle: 'No images here',
  noMatchMessage: 'Choose another night or time of day.',
  image: 'Image of {{time}}',
  exposure: 'Exposure {{exposure}}',
  viewer: {
    label: 'Image viewer',
    previous: 'Previous image',
    next: 'Next image',
    position: '{{position}} of {{total}}',
    positionInMore: '{{position}} of {{total}}+',
  },
  shareFailed: 'Could not share this',
};
