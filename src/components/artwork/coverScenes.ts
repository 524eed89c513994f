import type { CoverId } from '@/domain/schemas/fields';

import { drawCircle, drawLine, type Scene, type SceneLayer } from './scene';

function drawPine(x: number, y: number, scale: number, fill = '#111B36'): SceneLayer {
  return {
    d: 'M0-30 7-16H4L11-4H6L13 7H-13L-6-4H-11L-4-16H-7Z',
    transform: `translate(${x} ${y}) scale(${scale})`,
    fill,
  };
}

function drawPalm(transform: string, leafColor: string): SceneLayer[] {
  return [
    { ...drawLine('M326 160Q330 112 308 78', '#134E4A', 6), transform },
    {
      d: 'M308 78Q280 58 256 84Q284 72 308 78Q292 48 268 50Q294 58 308 78Q314 46 342 46Q320 58 308 78Q340 60 362 86Q334 74 308 78Q284 84 280 108Q292 90 308 78Q334 86 338 108Q326 92 308 78Z',
      fill: leafColor,
      transform,
    },
  ];
}

export const COVER_SCENES: Record<CoverId, Scene> = {
  mountains: {
    skyColors: ['#4F46E5', '#F9A8D4', '#FDE68A'],
    layers: [
      drawCircle(268, 78, 26, '#FFF7E0'),
      {
        d: 'M0 122 48 76 78 98 138 40 196 104 226 84 278 122 330 66 390 112V200H0Z',
        fill: '#7C7BD8',
      },
      {
        d: 'M138 40 113 64 128 61 136 73 146 60 162 66ZM330 66 312 85 324 82 331 91 338 81 353 84Z',
        fill: '#F5F3FF',
      },
      { d: 'M0 150 60 112 116 142 186 108 256 148 322 120 390 146V200H0Z', fill: '#454A9F' },
      { d: 'M0 166Q90 142 190 166T390 158V201H0Z', fill: '#1E293B' },
      drawPine(22, 158, 1),
      drawPine(46, 156, 0.75),
      drawPine(338, 166, 1.1),
      drawPine(364, 162, 0.8),
      drawPine(314, 169, 0.65),
    ],
  },
  beach: {
    skyColors: ['#0EA5E9', '#BAE6FD', '#FEF3C7'],
    layers: [
      drawCircle(110, 92, 30, '#FFFBEB'),
      { d: 'M0 108H390V200H0Z', fill: '#0891B2' },
      { d: 'M0 128Q50 118 100 128T200 128T300 128T400 128V200H0Z', fill: '#22B8CF' },
      { d: 'M0 170Q150 166 240 146T390 132V200H0Z', fill: '#ECFEFF' },
      { d: 'M0 180Q150 174 244 153T390 140V200H0Z', fill: '#FCD9A0' },
      ...drawPalm('translate(0 0)', '#0F766E'),
      { d: 'M176 104V80L192 104ZM168 107H196L191 113H173Z', fill: '#FFFFFF' },
    ],
  },
  desert: {
    skyColors: ['#C2410C', '#FB923C', '#FDE68A'],
    layers: [
      drawCircle(104, 92, 30, '#FFF7ED'),
      {
        d: 'M214 140V98H222V90Q231 74 240 90V98H254V84Q272 52 290 84V98H304V90Q313 74 322 90V98H330V150H214Z',
        fill: '#9A3412',
      },
      { d: 'M0 136Q90 106 200 134T390 124V200H0Z', fill: '#EA7B2C' },
      { d: 'M0 166Q130 136 250 162T390 154V200H0Z', fill: '#B4480F' },
    ],
  },
  city: {
    skyColors: ['#6D28D9', '#F472B6', '#FED7AA'],
    layers: [
      drawCircle(276, 80, 26, '#FFF7ED'),
      {
        d: 'M0 118H22V92H48V110H62V70H74V58H78V70H90V116H108V88H134V126H254V104H280V118H298V78L322 66V112H338V90H364V108H390V200H0Z',
        fill: '#B569C4',
      },
      {
        d: 'M0 142H30V122H64V136H84V114H114V146H272V132H304V142H326V116H356V134H390V200H0Z',
        fill: '#74389E',
      },
      {
        d: 'M91 122h5v6h-5ZM102 122h5v6h-5ZM91 134h5v6h-5ZM38 130h5v6h-5ZM51 130h5v6h-5ZM333 124h5v6h-5ZM344 136h5v6h-5ZM280 140h5v6h-5ZM291 140h5v6h-5Z',
        fill: '#FDE68A',
      },
      {
        d: 'M136 172V108H160V78Q166 62 172 78V90H218V78Q224 62 230 78V108H254V172Z',
        fill: '#3B1673',
      },
      {
        d: 'M179 172V128Q179 113 195 104Q211 113 211 128V172ZM145 172V142Q152 128 159 142V172ZM231 172V142Q238 128 245 142V172Z',
        fill: '#FDCF9B',
      },
      { d: 'M0 168H390V200H0Z', fill: '#1E1B4B' },
      drawLine('M180 177H210M186 185H204M146 177H158M232 177H244', '#B08968', 2),
    ],
  },
  backwaters: {
    skyColors: ['#0D9488', '#99F6E4', '#FEF9C3'],
    layers: [
      drawCircle(248, 80, 26, '#FFFBEB'),
      {
        d: 'M0 112Q24 92 50 108Q76 94 102 112Q140 102 176 116Q230 106 268 114Q300 94 330 110Q362 94 390 108V140H0Z',
        fill: '#4FB286',
      },
      { d: 'M0 126H390V200H0Z', fill: '#14A3A0' },
      { d: 'M0 166Q100 156 200 166T390 162V200H0Z', fill: '#0F817F' },
      { d: 'M150 140V124Q152 106 176 106H214Q238 106 240 124V140Z', fill: '#E2A857' },
      {
        d: 'M162 138V126Q169 116 176 126V138ZM188 138V126Q195 116 202 126V138ZM214 138V126Q221 116 228 126V138Z',
        fill: '#7C3F12',
      },
      {
        d: 'M122 126Q134 139 154 139H236Q256 139 268 126Q262 153 234 153H156Q128 153 122 126Z',
        fill: '#422006',
      },
      drawLine('M156 159H214M226 159H244M176 174H222', '#99F6E4', 2),
      { d: 'M0 152Q70 148 104 200H0ZM390 146Q316 152 292 200H390Z', fill: '#064E3B' },
      ...drawPalm('translate(28 4)', '#065F46'),
      ...drawPalm('translate(330 22) scale(-0.9 0.9)', '#065F46'),
    ],
  },
  forest: {
    skyColors: ['#3B9AD9', '#CDEEDC', '#FEF9C3'],
    layers: [
      drawCircle(140, 76, 26, '#FFFBEB'),
      { d: 'M0 104Q60 70 130 102T270 88T390 96V200H0Z', fill: '#86C9A0' },
      ...[30, 62, 98, 246, 280, 318, 356].map((x, index) =>
        drawPine(x, 122 + (index % 2) * 6, 1.1, '#3E9B6E'),
      ),
      { d: 'M0 128Q100 118 200 134T390 124V200H0Z', fill: '#3E9B6E' },
      { d: 'M0 126H390V150H0Z', fill: '#3E9B6E' },
      { d: 'M0 164Q110 140 210 152T390 156V200H0Z', fill: '#166544' },
      { d: 'M186 122H216L242 166H186Z', fill: '#EA7B2C' },
      { d: 'M186 122 212 166H160Z', fill: '#FBBF24' },
      { d: 'M186 138 196 166H176Z', fill: '#7C2D12' },
      drawPine(30, 172, 2.4, '#052E22'),
      drawPine(84, 174, 1.7, '#052E22'),
      drawPine(124, 172, 1.1, '#052E22'),
      drawPine(288, 174, 1.6, '#052E22'),
      drawPine(346, 174, 2.5, '#052E22'),
    ],
  },
};
