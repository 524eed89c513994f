import { useWindowDimensions } from 'react-native';

import type { CoverId } from '@/domain/schemas/fields';

import { COVER_SCENES } from './coverScenes';
import { drawCircle, drawLine, type Scene, type SceneLayer } from './scene';
import { SceneView } from './SceneView';

function addForeground(coverId: CoverId, foreground: SceneLayer[]): Scene {
  const { skyColors, layers } = COVER_SCENES[coverId];
  return { skyColors, layers: [...layers, ...foreground] };
}

function drawRupeeSign(transform: string, color: string): SceneLayer {
  return { ...drawLine('M-8-11H8M-8-5H8M-4-11Q4-11 4-5T-7 2L3 12', color, 2.6), transform };
}

const ILLUSTRATIONS = {
  trips: COVER_SCENES.mountains,
  plan: COVER_SCENES.forest,
  expenses: addForeground('beach', [
    {
      d: 'M164 68H234Q242 68 242 76V186L231 179 220 186 210 179 199 186 188 179 178 186 167 179 156 186V76Q156 68 164 68Z',
      fill: '#0E7490',
    },
    {
      d: 'M160 64H230Q238 64 238 72V182L227 175 216 182 206 175 195 182 184 175 174 182 163 175 152 182V72Q152 64 160 64Z',
      fill: '#FFFFFF',
    },
    drawRupeeSign('translate(195 94) scale(1.3)', '#0F172A'),
    drawLine('M166 126H204M216 126H224M166 140H196M216 140H224', '#CBD5E1', 4),
    drawLine('M166 158H182M206 158H224', '#0369A1', 4),
  ]),
  noMatches: addForeground('desert', [
    drawLine('M212 144 244 178', '#431407', 13),
    drawCircle(184, 114, 42, '#431407'),
    drawCircle(184, 114, 33, '#FFF7ED'),
    drawLine('M163 110Q166 95 181 92', '#FDBA74', 5),
  ]),
  balances: addForeground('backwaters', [
    drawCircle(195, 62, 32, '#D97706'),
    drawCircle(195, 62, 26, '#FCD34D'),
    drawRupeeSign('translate(195 62) scale(1.25)', '#78350F'),
  ]),
  settled: addForeground('mountains', [
    drawCircle(195, 132, 44, '#D1FAE5'),
    drawCircle(195, 132, 36, '#047857'),
    drawLine('M178 133 190 145 213 120', '#FFFFFF', 7),
  ]),
  history: addForeground('city', [
    drawCircle(195, 62, 31, '#3B1673'),
    drawCircle(195, 62, 25, '#FFF7ED'),
    drawLine('M195 46V62L207 70', '#3B1673', 4),
  ]),
  invite: addForeground('forest', [
    {
      d: 'M150 104H242Q250 104 250 112V168Q250 176 242 176H150Q142 176 142 168V112Q142 104 150 104Z',
      fill: '#FFFFFF',
    },
    drawLine('M148 111 196 146 244 111', '#CBD5E1', 3),
    drawCircle(196, 145, 10, '#EA7B2C'),
  ]),
  problem: addForeground('desert', [
    drawLine('M172 70V184', '#431407', 8),
    { d: 'M142 78H204L218 91 204 104H142Z', fill: '#FFF7ED' },
    { d: 'M202 114H140L126 127 140 140H202Z', fill: '#FDE68A' },
    drawLine('M154 91H196M148 127H190', '#9A3412', 4),
  ]),
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

/** Below this window height, the full size would push a state's buttons off the screen. */
const MIN_FULL_SIZE_HEIGHT = 720;

export function Illustration({ name }: { name: IllustrationName }) {
  const isFullSize = useWindowDimensions().height >= MIN_FULL_SIZE_HEIGHT;
  return (
    <SceneView
      scene={ILLUSTRATIONS[name]}
      className={
        isFullSize
          ? 'h-[190px] w-[240px] rounded-b-[28px] rounded-t-[120px]'
          : 'h-[114px] w-36 rounded-b-2xl rounded-t-[72px]'
      }
    />
  );
}
