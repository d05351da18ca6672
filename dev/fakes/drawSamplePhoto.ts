const WIDTH = 1440;
const HEIGHT = 1920;
const STRAP_WIDTH = 420;

function drawWorkbench(context: CanvasRenderingContext2D): void {
  const gradient = context.createRadialGradient(620, 760, 200, 720, 960, 1400);
  gradient.addColorStop(0, '#8b9096');
  gradient.addColorStop(1, '#3a3e44');
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);
}

function drawStrap(context: CanvasRenderingContext2D): void {
  const left = -STRAP_WIDTH / 2;
  context.fillStyle = '#d9a514';
  context.fillRect(left, -HEIGHT, STRAP_WIDTH, HEIGHT * 2);
  context.shadowColor = 'transparent';
  context.fillStyle = '#1d2025';
  context.fillRect(left + 24, -HEIGHT, 28, HEIGHT * 2);
  context.fillRect(-left - 52, -HEIGHT, 28, HEIGHT * 2);
  context.fillStyle = '#00000026';
  for (let y = -HEIGHT; y < HEIGHT; y += 16) context.fillRect(left, y, STRAP_WIDTH, 5);
}

function drawStitching(context: CanvasRenderingContext2D): void {
  context.strokeStyle = '#f6f3ea';
  context.lineWidth = 7;
  for (let rowY = 140; rowY <= 460; rowY += 80) {
    context.beginPath();
    for (let index = 0; index <= 28; index += 1) {
      context.lineTo(-140 + index * 10, rowY + (index % 2) * 36);
    }
    context.stroke();
  }
}

function drawBuckle(context: CanvasRenderingContext2D): void {
  const gradient = context.createLinearGradient(-300, -420, 300, -40);
  gradient.addColorStop(0, '#f1f3f5');
  gradient.addColorStop(0.55, '#9aa1a9');
  gradient.addColorStop(1, '#dfe2e6');
  context.shadowColor = '#00000080';
  context.strokeStyle = gradient;
  context.lineWidth = 64;
  context.beginPath();
  context.roundRect(-265, -420, 530, 380, 70);
  context.moveTo(-265, -230);
  context.lineTo(265, -230);
  context.stroke();
}

/** Returns a JPEG `data:` URI of a harness strap with its buckle and stitching. */
export function drawSamplePhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');

  drawWorkbench(context);
  context.translate(WIDTH / 2, HEIGHT / 2);
  context.rotate(0.35);
  context.shadowColor = '#00000080';
  context.shadowBlur = 40;
  context.shadowOffsetY = 18;
  drawStrap(context);
  drawStitching(context);
  drawBuckle(context);
  return canvas.toDataURL('image/jpeg', 0.85);
}
