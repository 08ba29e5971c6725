/** Draws the images in `assets/icons`: a seven-segment S in the beam of a projector. */
import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';

const CANVAS_SIZE = 1024;
const LIT_COLOR = '#FFC53D';
const SEGMENT_THICKNESS = 96;
const SEGMENT_GAP = 11;
/** From the digit's centre to the centre lines of its outer segments. */
const HALF_WIDTH = 146;
const HALF_HEIGHT = 272;

/** A hexagon that is centred on the origin and lies along the x axis. */
function drawSegment(length: number, transform: string): string {
  const tipX = length / 2 - SEGMENT_GAP;
  const edgeY = SEGMENT_THICKNESS / 2;
  const cornerX = tipX - edgeY;
  const outline = `M${-tipX} 0L${-cornerX} ${-edgeY}H${cornerX}L${tipX} 0L${cornerX} ${edgeY}H${-cornerX}Z`;
  return `<path d="${outline}" transform="${transform}"/>`;
}

function drawHorizontalSegment(y: number): string {
  return drawSegment(2 * HALF_WIDTH, `translate(0 ${y})`);
}

function drawVerticalSegment(x: number, y: number): string {
  return drawSegment(HALF_HEIGHT, `translate(${x} ${y}) rotate(90)`);
}

const LIT_SEGMENTS = [
  ...[-HALF_HEIGHT, 0, HALF_HEIGHT].map(drawHorizontalSegment),
  drawVerticalSegment(-HALF_WIDTH, -HALF_HEIGHT / 2),
  drawVerticalSegment(HALF_WIDTH, HALF_HEIGHT / 2),
].join('');

const UNLIT_SEGMENTS =
  drawVerticalSegment(HALF_WIDTH, -HALF_HEIGHT / 2) + drawVerticalSegment(-HALF_WIDTH, HALF_HEIGHT / 2);

function transformDigit(content: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) skewX(-6)">${content}</g>`;
}

function drawDigit(scale: number): string {
  return transformDigit(
    `<filter id="glow" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="26"/></filter>
    <g fill="#FFFFFF" opacity="0.1">${UNLIT_SEGMENTS}</g>
    <g fill="${LIT_COLOR}" opacity="0.4" filter="url(#glow)">${LIT_SEGMENTS}</g>
    <g fill="${LIT_COLOR}">${LIT_SEGMENTS}</g>`,
    scale,
  );
}

const BACKGROUND = `
  <linearGradient id="beam" x1="0" x2="1"><stop stop-color="#0028FF" stop-opacity="0.1"/><stop offset="1" stop-color="#0028FF"/></linearGradient>
  <rect width="1024" height="1024" fill="#020617"/>
  <path d="M-60 512L1024 -260V1284Z" fill="url(#beam)" opacity="0.4"/>
  <path d="M-60 512L1024 20V1004Z" fill="url(#beam)"/>`;

// Android shows only the central 66% of an adaptive icon's layers, and masks a splash image to a circle.
const IMAGES = {
  icon: BACKGROUND + drawDigit(1.08),
  'adaptive-background': BACKGROUND,
  'adaptive-foreground': drawDigit(0.68),
  'adaptive-monochrome': transformDigit(LIT_SEGMENTS, 0.68),
  splash: drawDigit(1.1),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim(),
  });
  const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 1024 1024">${content}</svg></body>`);
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
