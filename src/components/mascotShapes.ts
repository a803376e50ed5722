export type Mood = 'calm' | 'cheering';

/** A filled path on the mascot's 200 × 200 canvas. */
export type Shape = { d: string; fill: string };

const BLUE = '#5E82FF';
const DEEP = '#3F5FE0';
const PALE = '#C7CFFF';
const YELLOW = '#FFC53D';
const ORANGE = '#F59E0B';
const INK = '#111827';
const WHITE = '#FFFFFF';

function oval(x: number, y: number, rx: number, ry: number, fill: string): Shape {
  return { d: `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`, fill };
}

const WINGS: Record<Mood, Shape> = {
  calm: {
    d: 'M74 98C98 98 104 124 92 142C82 156 62 164 42 162C46 150 44 140 48 124C51 110 60 98 74 98Z',
    fill: DEEP,
  },
  cheering: {
    d: 'M84 122C74 140 44 136 30 122C24 116 26 112 32 112C18 104 12 94 22 92C8 80 8 62 20 68C40 80 94 96 84 122Z',
    fill: DEEP,
  },
};

const EYES: Record<Mood, Shape[]> = {
  calm: [oval(117, 66, 8.5, 9.5, INK), oval(120, 62, 3, 3, WHITE)],
  cheering: [
    {
      d: 'M104 70C104 53 128 53 128 70C128 74 122.5 74 122.5 70C122 61 110 61 109.5 70C109.5 74 104 74 104 70Z',
      fill: INK,
    },
  ],
};

/** The parrot, from back to front. */
export function mascotShapes(mood: Mood): Shape[] {
  return [
    { d: 'M72 146C58 166 40 176 18 180C28 192 62 190 88 166Z', fill: YELLOW },
    { d: 'M62 134C48 154 30 164 10 166C18 180 54 180 80 156Z', fill: DEEP },
    {
      d: 'M92 168h7v14h8a4 4 0 0 1 0 8H90a4 4 0 0 1 2 -8ZM116 164h7v18h8a4 4 0 0 1 0 8h-17a4 4 0 0 1 2 -8Z',
      fill: ORANGE,
    },
    { d: 'M92 42C74 44 62 36 58 24C74 20 90 26 98 36Z', fill: DEEP },
    { d: 'M102 36C86 32 78 20 80 6C96 10 108 20 110 32Z', fill: YELLOW },
    {
      d: 'M108 26C136 26 154 48 154 76V120C154 152 132 174 102 174C72 174 54 154 56 124L60 76C62 48 80 26 108 26Z',
      fill: BLUE,
    },
    { d: 'M154 116C138 102 106 108 100 136C97 152 102 166 114 173C138 168 154 148 154 120Z', fill: PALE },
    WINGS[mood],
    oval(115, 66, 21, 22, WHITE),
    ...EYES[mood],
    oval(112, 96, 8, 5, '#FF9CAD'),
    { d: 'M142 82H168C168 96 158 104 148 102C142 98 140 90 142 82Z', fill: ORANGE },
    { d: 'M148 52C172 48 192 70 178 102C172 90 160 85 141 85C137 74 139 60 148 52Z', fill: YELLOW },
  ];
}
