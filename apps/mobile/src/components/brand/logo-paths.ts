/** The logo on a 48-point grid: a line that runs from a station ring up to a heart. */
export const LOGO_PATHS = {
  line: 'M15.5 32.5 28 20 M16.5 35a3.5 3.5 0 1 1-7 0a3.5 3.5 0 1 1 7 0',
  heart: 'M30.5 28.5 22.6 20.4a5.4 5.4 0 0 1 7.9-7.3a5.4 5.4 0 0 1 7.9 7.3z',
};
