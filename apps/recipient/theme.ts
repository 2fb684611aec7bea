import { colours, type Colours } from '@sealpost/contract/colours';

const variables = ({ tones, ...plain }: Colours) =>
  [
    ...Object.entries(plain).map(([name, value]) => `--${name}:${value};`),
    ...Object.entries(tones).map(([name, { soft, ink }]) => `--${name}Soft:${soft};--${name}Ink:${ink};`),
  ].join('');

/** The product's colours, as the variables that the style sheets use. Paper is always light. */
export const theme = `:root{${variables(colours.light)}}@media screen and (prefers-color-scheme:dark){:root{${variables(colours.dark)}}}`;
