const PALETTES = {
  coral: ['#ff9a66', '#b8326f'],
  teal: ['#84d3c8', '#2b6577'],
  gold: ['#f6d365', '#e0764a'],
  violet: ['#c3a4ff', '#5b3fa8'],
  sky: ['#8ec5fc', '#3d5fb8'],
  blush: ['#ffc7b0', '#c9626c'],
  moss: ['#cfe59a', '#3f8a62'],
  orchid: ['#ffb3d9', '#8a45b0'],
} as const;
export type Palette = keyof typeof PALETTES;

const glow = (x: number, y: number, radius: number, opacity: number) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="url(#glow)" opacity="${opacity}"/>`;

const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Scenery for a picture that is 100 units wide. */
const SCENERY = {
  bokeh: glow(16, 24, 32, 0.45) + glow(86, 42, 22, 0.32) + glow(62, 9, 9, 0.25) + glow(5, 84, 14, 0.2),
  hills: `${glow(20, 24, 24, 0.6)}<circle cx="20" cy="24" r="8" fill="#fff8e0"/>
    <path d="M0 72 17 48 33 66 60 44 78 62 90 50 100 60V140H0Z" fill="#1d2b4a" opacity=".22"/>
    <path d="M0 90Q22 70 50 88T100 80V140H0Z" fill="#1d2b4a" opacity=".3"/>`,
  sea: `${glow(88, 66, 34, 0.7)}<circle cx="88" cy="72" r="12" fill="#fff3cf"/>
    <rect y="74" width="100" height="66" fill="#2f7f9e"/>
    ${times(14, (i) => `<rect x="${(i * 37) % 96}" y="${78 + i * 3}" width="12" height=".7" rx=".35" fill="#fff" opacity=".45"/>`)}
    <path d="M9 20q3-3 5 0q2-3 5 0M22 12q2-2 4 0q2-2 4 0" fill="none" stroke="#000" stroke-width=".7" stroke-linecap="round"/>`,
  lights: `<rect width="100" height="140" fill="#1b1240" opacity=".45"/>
    <path d="M0 6Q50 26 100 6" fill="none" stroke="#000" stroke-width=".5"/>
    ${times(8, (i) => {
      const x = 6 + i * 12.5;
      const y = 7.5 + 0.4 * x * (1 - x / 100);
      return `${glow(x, y, 6, 0.5)}<circle cx="${x}" cy="${y}" r="1.5" fill="#ffe9a8"/>`;
    })}
    ${glow(8, 58, 12, 0.25)}${glow(93, 70, 15, 0.22)}`,
};
export type Scenery = keyof typeof SCENERY;

export function drawBackdrop(palette: Palette, scenery: Scenery): string {
  const [from, to] = PALETTES[palette];
  return `<linearGradient id="sky" x2=".35" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>
    <radialGradient id="glow"><stop offset=".35" stop-color="#fff"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>${SCENERY[scenery]}`;
}
