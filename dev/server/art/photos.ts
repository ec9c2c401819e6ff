import type { Sharp } from 'sharp';
import { drawBackdrop, type Scenery } from './backdrops';
import { frame, render, type Framing } from './canvas';
import { drawFigure, type Expression, type Look } from './figure';

interface Shot extends Framing {
  scenery: Scenery;
  expression: Expression;
  outfit?: Partial<Look>;
}

export const PORTRAIT: Shot = {
  scenery: 'bokeh',
  expression: { eyes: 'open', mouth: 0 },
  x: 51,
  y: 60,
  zoom: 0.98,
};

export const SHOTS: Shot[] = [
  PORTRAIT,
  {
    scenery: 'hills',
    expression: { eyes: 'closed', mouth: 0 },
    outfit: { top: 'white' },
    x: 56,
    y: 64,
    zoom: 0.74,
    tilt: 4,
    mirrored: true,
  },
  {
    scenery: 'lights',
    expression: { eyes: 'closed', mouth: 1 },
    outfit: { palette: 'orchid' },
    x: 49,
    y: 63,
    zoom: 0.86,
    tilt: -6,
  },
  {
    scenery: 'sea',
    expression: { eyes: 'open', mouth: 0 },
    outfit: { palette: 'blush', top: 'yellow', glasses: 'sunglasses' },
    x: 45,
    y: 62,
    zoom: 0.7,
  },
];

export function drawPhoto(usualLook: Look, shot: Shot): Sharp {
  const look = { ...usualLook, ...shot.outfit };
  return render(
    { width: 720, height: 960 },
    drawBackdrop(look.palette, shot.scenery) + frame(drawFigure(look, shot.expression), shot),
  );
}
