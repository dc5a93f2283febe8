export default {
  title: 'Favourites',
  offer: 'Keep your places one tap away',
  home: { name: 'Home', set: 'Set home', remove: 'Remove home' },
  work: { name: 'Work', set: 'Set work', remove: 'Remove work' },
  star: 'Add {{name}} to favourites',
  unstar: 'Remove {{name}} from favourites',
};
