import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import type { Palette } from './backdrops';

const SKIN = { fair: 'ffdbb4', warm: 'edb98a', tan: 'd08b5b', brown: 'ae5d29', deep: '8a5236' };
const HAIR = { brown: '4a312c', copper: 'c9571f', blond: 'e3be6e', silver: 'e4e0e0', pink: 'f59797' };
const TOPS = {
  yellow: 'ffcf77',
  blue: '8fa7df',
  green: '78e185',
  pink: 'e279c7',
  aqua: '9ddadb',
  coral: 'e78276',
  white: 'f6f1e7',
};

type Choice<Part extends keyof openPeeps.Options> = openPeeps.Options[Part] extends (infer Name)[] | undefined
  ? Name
  : never;

export interface Look {
  head: Choice<'head'>;
  skin: keyof typeof SKIN;
  top: keyof typeof TOPS;
  palette: Palette;
  hair?: keyof typeof HAIR;
  beard?: Choice<'facialHair'>;
  glasses?: Choice<'accessories'>;
}

export interface Expression {
  eyes: 'open' | 'closed';
  /** From 0, shut, to 1. */
  mouth: number;
}

// Open Peeps has no friendly talking face, so this is drawn over the closed smile.
function openMouth(amount: number): string {
  const lip = 492 + 26 * amount;
  const outline = `M441 464Q473 474 506 462C507 ${lip} 452 ${lip + 6} 441 464Z`;
  return `<clipPath id="mouth"><path d="${outline}"/></clipPath>
    <path d="${outline}"/>
    <ellipse cx="475" cy="${lip - 8}" rx="20" ry="${6 + 14 * amount}" fill="#ff8181" clip-path="url(#mouth)"/>
    <path d="${outline}" fill="none" stroke="#000" stroke-width="9" stroke-linejoin="round"/>`;
}

/** SVG of a person down to the waist. The head fills 0–704 on both axes, and the body ends near y = 1200. */
export function drawFigure(look: Look, { eyes, mouth }: Expression): string {
  const figure = createAvatar(openPeeps, {
    size: 704,
    clip: false,
    head: [look.head],
    face: [eyes === 'open' ? 'smile' : 'calm'],
    facialHair: look.beard ? [look.beard] : [],
    facialHairProbability: 100,
    accessories: look.glasses ? [look.glasses] : [],
    accessoriesProbability: 100,
    maskProbability: 0,
    skinColor: [SKIN[look.skin]],
    clothingColor: [TOPS[look.top]],
    headContrastColor: [HAIR[look.hair ?? 'brown']],
  });
  return `<style>svg svg{overflow:visible}</style>${figure.toString()}${mouth > 0 ? openMouth(mouth) : ''}`;
}
