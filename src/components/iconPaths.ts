/** Every path is drawn on a square of this size. */
export const ICON_GRID_SIZE = 24;

export interface IconDefinition {
  /** SVG path data. */
  readonly strokePath?: string;
  readonly fillPath?: string;
}

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

const STAR_PATH = 'M12 3.5l2.5 5.8 6.3.6-4.8 4.2 1.4 6.2L12 17l-5.4 3.3L8 14.1 3.2 9.9l6.3-.6Z';

export const ICONS = {
  connect: {
    strokePath: `${createCirclePath(6, 12, 3)}M13 7.5a7 7 0 0 1 0 9M17.5 4.5a11.5 11.5 0 0 1 0 15`,
  },
  sounds: { strokePath: 'M2 12C4.5 1 9.5 1 12 12s7.5 11 10 0' },
  live: {
    strokePath: 'M3 3h7.5v7.5H3ZM13.5 3H21v7.5h-7.5ZM3 13.5h7.5V21H3ZM13.5 13.5H21V21h-7.5Z',
  },
  tools: { strokePath: 'M8.5 2.5v9a3.5 3.5 0 0 0 7 0v-9M12 15v7' },
  account: { strokePath: `${createCirclePath(12, 8, 4)}M4.5 20.5c1.5-7.5 13.5-7.5 15 0` },
  lock: { strokePath: 'M5.5 11h13v9.5h-13ZM8.5 11V7.5a3.5 3.5 0 0 1 7 0V11' },
  favorite: { strokePath: STAR_PATH },
  favoriteFilled: { strokePath: STAR_PATH, fillPath: STAR_PATH },
  dragHandle: { strokePath: 'M3 7h18M3 12h18M3 17h18' },
  more: { fillPath: [5, 12, 19].map(x => createCirclePath(x, 12, 1.3)).join('') },
  chevronLeft: { strokePath: 'M15 5l-7 7 7 7' },
  chevronRight: { strokePath: 'M9 5l7 7-7 7' },
  chevronUp: { strokePath: 'M5 15l7-7 7 7' },
  chevronDown: { strokePath: 'M5 9l7 7 7-7' },
  plus: { strokePath: 'M4 12h16M12 4v16' },
  minus: { strokePath: 'M4 12h16' },
  close: { strokePath: 'M5 5l14 14M19 5L5 19' },
  check: { strokePath: 'M4 13l5 5L20 6' },
  search: { strokePath: `${createCirclePath(10, 10, 6.5)}M15 15l6 6` },
  download: { strokePath: 'M12 3v13M6.5 10.5L12 16l5.5-5.5M4 21h16' },
  sharp: {
    strokePath: 'M9.5 3v20M14.5 1v20',
    fillPath: 'M6.5 8.5l11-3v2.4l-11 3ZM6.5 16.1l11-3v2.4l-11 3Z',
  },
  flat: {
    strokePath: 'M8 1v21',
    fillPath: 'M8 13.2c5-5.5 15 .3 0 9.3v-1.1c9-6 4.5-10.5 0-6.8Z',
  },
} as const satisfies Record<string, IconDefinition>;

export type IconName = keyof typeof ICONS;
