/** Illustration colors, identical in the light and dark themes. */
export const palette = {
  shadow: '#16262F',
  slateDark: '#2A4553',
  slate: '#3D6173',
  slateMedium: '#5A8093',
  slateLight: '#8FB3C4',
  slatePale: '#B4CDD9',
  sky: '#CFE0E8',
  slateTint: '#E4ECF0',
  amber: '#FFBD4A',
  amberDark: '#E0A231',
  amberTint: '#FFF3DC',
  offWhite: '#FBF8F3',
  white: '#FFFFFF',
  green: '#6FA98C',
  red: '#DB7462',
  skin: '#E8B48A',
} as const;
