/** The product's colours, for the app, the public pages and the mail. Every text colour passes WCAG AA on its grounds. */
const light = {
  background: '#FFFFFF',
  surface: '#F5F5F7',
  border: '#E5E5EA',
  outline: '#8C8CA2',
  text: '#1C1C1E',
  muted: '#707076',
  primary: '#006CE3',
  accent: '#5856D6',
  error: '#E10C00',
  success: '#22813A',
  warning: '#8A5A00',
  primaryFill: '#006CE3',
  dangerFill: '#E10C00',
  onFill: '#FFFFFF',
  scrim: '#00000073',
  /** A soft ground with the ink that is readable on it. */
  tones: {
    neutral: { soft: '#E9E9EE', ink: '#55555B' },
    primary: { soft: '#E3EEFC', ink: '#0058B9' },
    accent: { soft: '#EAEAFB', ink: '#4745B8' },
    success: { soft: '#E1F3E6', ink: '#1B6B30' },
    warning: { soft: '#FFF1D0', ink: '#7A4E00' },
    error: { soft: '#FDE7E5', ink: '#B80A00' },
  },
};

export type Colours = typeof light;
export type Tone = keyof Colours['tones'];

const dark: Colours = {
  background: '#121212',
  surface: '#1E1E1E',
  border: '#2C2C2E',
  outline: '#68686C',
  text: '#F2F2F7',
  muted: '#8E8E93',
  primary: '#0A84FF',
  accent: '#BF5AF2',
  error: '#FF453A',
  success: '#30D158',
  warning: '#FFC94D',
  primaryFill: '#0074E8',
  dangerFill: '#ED0D00',
  onFill: '#FFFFFF',
  scrim: '#000000B3',
  tones: {
    neutral: { soft: '#2C2C2E', ink: '#C7C7CC' },
    primary: { soft: '#122B47', ink: '#7DBDFF' },
    accent: { soft: '#311E3F', ink: '#D89BF8' },
    success: { soft: '#14301D', ink: '#4FDD74' },
    warning: { soft: '#372A0D', ink: '#FFC94D' },
    error: { soft: '#3F1916', ink: '#FF8A80' },
  },
};

export const colours = { light, dark };
