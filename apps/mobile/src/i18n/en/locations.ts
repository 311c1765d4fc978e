export const locations = {
  title: 'Locations',
  searchTitle: 'Find a place',
};
