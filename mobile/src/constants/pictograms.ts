/** Stroked SVG paths in a 48 x 48 view box. */

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  return [
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}`,
    `v${innerHeight}${arc} ${-radius} ${radius}`,
    `h${-innerWidth}${arc} ${-radius} ${-radius}`,
    `v${-innerHeight}${arc} ${radius} ${-radius}z`,
  ].join('');
}

const PATH_SEGMENTS: Record<string, string[]> = {
  fullBodyHarness: [
    'M15 5c0 7 3 12 2 23M33 5c0 7-3 12-2 23M17 16h3.5M27.5 16H31M12 28h24',
    drawCircle(24, 16, 3.5),
    'M17 28l-6 11c3 4 8 5 11 3l2-10 2 10c3 2 8 1 11-3l-6-11',
  ],
  sitHarness: [
    'M7 11c10 4 24 4 34 0v7c-10 4-24 4-34 0z',
    'M24 21v5M24 26l-7 5M24 26l7 5M10 19.5l-1 12M38 19.5l1 12',
    drawRectangle(6, 31, 15, 9, 4.5),
    drawRectangle(27, 31, 15, 9, 4.5),
  ],
  lanyard: [
    drawRectangle(7, 5, 9, 13, 4.5),
    drawRectangle(32, 5, 9, 13, 4.5),
    'M11.5 18c0 9 12.5 7 12.5 17M36.5 18c0 9-12.5 7-12.5 17',
    drawCircle(24, 39, 4),
  ],
  energyAbsorber: [
    drawCircle(24, 7.5, 3.5),
    drawRectangle(15, 14, 18, 20, 4),
    'M24 11v3M24 34v3M20 19l8 2.5-8 2.5 8 2.5-8 2.5',
    drawCircle(24, 40.5, 3.5),
  ],
  connector: [
    'M34 19v-4c0-6-5-10-11-10s-11 4-10 11l3 20c.6 4 3.5 7 8 7s7-3 8-7l.7-4',
    drawRectangle(29.5, 19, 8, 13, 2),
    'M30 25.5h7',
  ],
  retractableFallArrester: [
    'M20 9V8a4 4 0 0 1 8 0v1',
    drawRectangle(12, 9, 24, 21, 10),
    drawCircle(24, 19.5, 4),
    'M24 30v6a4 4 0 1 1-4 4',
  ],
  guidedFallArrester: [
    'M17 4v11M17 33v11',
    drawRectangle(10, 15, 14, 18, 4),
    'M14 25l3-4 3 4M24 24l8 5',
    drawCircle(36, 32, 5),
  ],
  rope: [
    'M24 21a2.5 2.5 0 0 0-5 0 5.5 5.5 0 0 0 11 0 8.5 8.5 0 0 0-17 0 11.5 11.5 0 0 0 23 0',
    'M36 21a14.5 14.5 0 0 0-29 0c0 10 7 18 18 18h10',
    drawRectangle(35, 36.5, 8, 5, 1.5),
  ],
  sling: [
    'M24 24C17 17 13 13 17 7c3-4 11-4 14 0 4 6 0 10-7 17s-11 11-7 17c3 4 11 4 14 0 4-6 0-10-7-17z',
    'M28 33l7-2M29 37.5l7-.5',
  ],
  descender: [
    'M24 4c8 0 13 6 13 12s-6 10-7 15c4 7 0 13-6 13s-10-6-6-13c-1-5-7-9-7-15S16 4 24 4z',
    drawCircle(24, 16.5, 7),
    drawCircle(24, 36.5, 2.5),
  ],
  ascender: [
    'M11 4v40',
    'M11 9h11c9 0 15 8 15 18v9a7 7 0 0 1-7 7h-6a6 6 0 0 1-6-6V22h-7',
    drawRectangle(23.5, 24, 8, 13, 3.5),
    drawCircle(21, 15.5, 2),
  ],
  pulley: [
    drawCircle(24, 8, 4),
    drawCircle(24, 26, 11),
    drawCircle(24, 26, 3),
    'M24 12v11M13 26v18M35 26v14',
  ],
  helmet: [
    'M9 31c0-8 4-14 11-16.5M39 31c0-8-4-14-11-16.5',
    'M20 24V14a2 2 0 0 1 2-2h4a2 2 0 0 1 2 2v10',
    drawRectangle(5, 31, 38, 6, 3),
  ],
  tripodWinch: [
    'M19 6h10M21 6L7 43M27 6l14 37M24 6v21a4 4 0 1 1-4 4M4 43h7M37 43h7',
    drawCircle(38, 21, 3.5),
  ],
  eyeProtection: [
    'M12 15h24a6 6 0 0 1 6 6v6a6 6 0 0 1-6 6h-4c-4 0-4-6-8-6s-4 6-8 6h-4a6 6 0 0 1-6-6v-6a6 6 0 0 1 6-6z',
    'M6 23H3M42 23h3M12 25l4-5',
  ],
  hearingProtection: [
    'M11 24v-4a13 13 0 0 1 26 0v4',
    drawRectangle(11, 23, 7, 18, 3),
    drawRectangle(30, 23, 7, 18, 3),
    'M11 26c-8 0-8 12 0 12M37 26c8 0 8 12 0 12',
  ],
  respiratoryProtection: [
    'M24 11c4 0 7 6 13 8v8c0 7-7 12-13 12s-13-5-13-12v-8c6-2 9-8 13-8z',
    drawCircle(24, 27, 4.5),
    'M11 19l-7-4M37 19l7-4M11.5 30L4 32M36.5 30l7.5 2',
  ],
  gloves: [
    'M18 36L8 25c-2-3 2-6 4.5-3.5L16 25V11a2.75 2.75 0 0 1 5.5 0v9M21.5 11V7.5a2.75 2.75 0 0 1 5.5 0V20',
    'M27 10a2.75 2.75 0 0 1 5.5 0v10M32.5 14.5a2.75 2.75 0 0 1 5.5 0V28l-3 8',
    drawRectangle(17, 36, 19, 7, 2),
  ],
  footwear: [
    'M8 34V9h15c0 8 3 13 10 14.5 6 1 9 4 9 10.5',
    'M7 34h36v6H23l-2-2.5h-4V40H7zM23.5 15H19M26 20l-4 2M35 24c-3 2-4 6-4 10',
  ],
  highVisibility: [
    'M14 6h5l5 12 5-12h5c0 7 1 12 5 14v22H9V20c4-2 5-7 5-14z',
    'M24 18v24M9 29h30M9 35h30',
  ],
  flameResistant: [
    'M25 5c1 9 12 14 12 25a13 13 0 0 1-26 0c0-5 2-8 5-11 .5 3 2 4 3 4.5C18 15 20 9 25 5z',
    'M24 29c2 3 5 5 5 8a5 5 0 0 1-10 0c0-3 3-5 5-8z',
  ],
  anchorPoint: [
    drawCircle(24, 17, 10),
    drawCircle(24, 17, 4),
    'M20 26.5V34M28 26.5V34M14 34v-3M34 34v-3',
    drawRectangle(8, 34, 32, 7, 2),
  ],
  horizontalLifeline: [
    drawCircle(10, 15, 3.5),
    drawCircle(38, 15, 3.5),
    'M10 18.5V37M38 18.5V37M4 37h40M13.5 16.5c6 5 15 5 21 0M24 20.5v4',
    drawCircle(24, 27, 2.5),
  ],
  verticalLifeline: [
    'M9 5v38M25 5v38M9 11h16M9 20h16M9 29h16M9 38h16M25 7h11v12M36 29v12H25',
    drawRectangle(32, 19, 8, 10, 2.5),
  ],
  rigidRail: [
    'M17 13H4v7h13M31 13h13v7H31M10 13V7M38 13V7M24 24v6',
    drawRectangle(17, 10, 14, 14, 3),
    drawCircle(24, 35.5, 5.5),
  ],
  kit: [
    drawRectangle(10, 12, 28, 31, 7),
    'M18 12v-2a5 5 0 0 1 5-5h2a5 5 0 0 1 5 5v2M10 20c5 5 23 5 28 0M24 21v6M17 43V33h14v10M10 29H6v8h4M38 29h4v8h-4',
  ],
  garment: ['M17 8L4 16l5 9 5-2.5V41h20V22.5l5 2.5 5-9-13-8c-1 7-13 7-14 0z'],
};

export const PICTOGRAM_PATHS = new Map(
  Object.entries(PATH_SEGMENTS).map(([name, segments]) => [name, segments.join('')]),
);

export const FALLBACK_PICTOGRAM_PATH =
  'M24 5l15 5v13c0 10-6 16-15 20-9-4-15-10-15-20V10zM24 5v38M9 22h30';
