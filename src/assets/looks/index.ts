/** The twelve illustrated portraits. */
export const looks = [
  require('./look-01.jpg'),
  require('./look-02.jpg'),
  require('./look-03.jpg'),
  require('./look-04.jpg'),
  require('./look-05.jpg'),
  require('./look-06.jpg'),
  require('./look-07.jpg'),
  require('./look-08.jpg'),
  require('./look-09.jpg'),
  require('./look-10.jpg'),
  require('./look-11.jpg'),
  require('./look-12.jpg'),
] as const;
