const SKIP_PAINTS = ['#f2b705', '#e8590c', '#2f9e44', '#1971c2'];
const BIN_PAINTS = ['#2b8a3e', '#1864ab', '#c92a2a', '#343a40'];

export const SCENE = { width: 960, height: 1280 };
const GROUND_Y = 800;

type Pen = CanvasRenderingContext2D;

const between = (low: number, high: number) => low + Math.random() * (high - low);
const anyOf = (paints: string[]) => paints[Math.floor(between(0, paints.length))] ?? 'grey';

function paint(pen: Pen, colour: string, outline: string) {
  pen.fillStyle = colour;
  pen.fill(new Path2D(outline));
}

function drawYard(pen: Pen) {
  const sky = pen.createLinearGradient(0, 0, 0, GROUND_Y);
  sky.addColorStop(0, `hsl(${between(200, 220)} ${between(25, 70)}% 62%)`);
  sky.addColorStop(1, '#f1f3f5');
  pen.fillStyle = sky;
  pen.fillRect(0, 0, SCENE.width, GROUND_Y);

  const wallTop = GROUND_Y - 30 * Math.round(between(11, 15));
  pen.fillStyle = '#b8ab9a';
  pen.fillRect(0, wallTop, SCENE.width, GROUND_Y - wallTop);
  for (let y = wallTop, row = 0; y < GROUND_Y; y += 30, row += 1) {
    for (let x = (row % 2) * -40; x < SCENE.width; x += 80) {
      pen.fillStyle = `hsl(${between(8, 20)} 45% ${between(32, 44)}%)`;
      pen.fillRect(x, y, 76, 26);
    }
  }

  pen.fillStyle = '#4b5158';
  pen.fillRect(0, GROUND_Y, SCENE.width, SCENE.height - GROUND_Y);
  for (let stone = 0; stone < 900; stone += 1) {
    pen.fillStyle = `hsl(210 6% ${between(24, 44)}%)`;
    pen.fillRect(between(0, SCENE.width), between(GROUND_Y, SCENE.height), 5, 3);
  }
}

function drawBin(pen: Pen) {
  pen.setTransform(1, 0, 0, 1, between(180, 640), 620);
  paint(pen, '#16191c', 'M20 200h26v34h-26zM114 200h26v34h-26z');
  paint(pen, anyOf(BIN_PAINTS), 'M0 20h160l-14 192h-132z');
  paint(pen, '#212529', 'M-8 26v-14l24-12h128l24 12v14z');
}

function drawSkip(pen: Pen) {
  pen.setTransform(1, 0, 0, 1, between(190, 270), between(760, 800));
  paint(pen, '#00000055', 'M50 206h400l50 34h-480z');
  for (let x = 100; x < 370; x += 24) {
    const rubble = `M${x} 10l${between(-14, 14)} ${between(-80, -20)}l44 ${between(-12, 12)}v100z`;
    paint(pen, `hsl(${between(20, 45)} ${between(5, 40)}% ${between(35, 75)}%)`, rubble);
  }
  paint(pen, anyOf(SKIP_PAINTS), 'M0 50l90-50h320l90 50l-90 170h-320z');
  paint(pen, '#00000033', 'M150 0h16v220h-16zM334 0h16v220h-16zM0 50h500l-7 14h-486z');
  paint(pen, '#e03131', 'M34 76h44v26h-31zM422 76h44l-13 26h-31z');
}

/** A skip and a bin in a yard, never the same twice. */
export function drawScene(canvas: HTMLCanvasElement) {
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error('This browser cannot draw on a canvas.');
  pen.resetTransform();
  drawYard(pen);
  drawBin(pen);
  drawSkip(pen);
}
