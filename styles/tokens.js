// Plain values, shared by the screens and the PDF. A "Solid" colour carries white text in both palettes.
const SOLIDS = { onSolid: '#FFFFFF', yesSolid: '#0B7A4B', noSolid: '#BE2A2A', cautionSolid: '#8A5A00' };

export const PALETTES = {
  light: {
    ...SOLIDS,
    text: '#101C2B',
    muted: '#566273',
    mutedTint: '#ECEEF2',
    hairline: '#E2E5EA',
    outline: '#858F9E',
    page: '#F5F6F8',
    card: '#FFFFFF',
    brand: '#1D3FBB',
    brandTint: '#E8ECFB',
    brandSolid: '#1D3FBB',
    yes: '#0B7A4B',
    yesTint: '#E3F4EB',
    no: '#BE2A2A',
    noTint: '#FBE9E9',
    caution: '#8A5A00',
    cautionTint: '#FCF1D9',
    signal: '#6B46C1',
    download: '#0B7285',
    latency: '#1D3FBB',
    online: '#3BA776',
    drop: '#BE2A2A',
    unobserved: '#9AA3B0',
  },
  dark: {
    ...SOLIDS,
    text: '#EDF1F7',
    muted: '#A0ACBD',
    mutedTint: '#222D3D',
    hairline: '#2A3546',
    outline: '#6B788C',
    page: '#0C121B',
    card: '#161F2C',
    brand: '#9BB1FF',
    brandTint: '#1C2A52',
    brandSolid: '#3558DB',
    yes: '#56D19A',
    yesTint: '#113224',
    no: '#FF8F8F',
    noTint: '#3D1B1F',
    caution: '#F0C168',
    cautionTint: '#352A10',
    signal: '#BBA2F7',
    download: '#5CCADD',
    latency: '#9BB1FF',
    online: '#2F9B6B',
    drop: '#FF6B6B',
    unobserved: '#6B788C',
  },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 12, card: 16, pill: 999 };
export const TOUCH_TARGET = 44;
export const CONTENT_WIDTH = 640;

/** Headers stay on screen, so their text grows no more than this, as in the system's own bars. */
export const HEADER_TEXT_SCALE = 1.3;

export const FONTS = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

const type = (font, fontSize, lineHeight, more) => ({
  fontFamily: FONTS[font],
  fontSize,
  lineHeight,
  ...more,
});
const TABULAR = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  verdict: type('bold', 52, 56, { letterSpacing: -1 }),
  countdown: type('bold', 46, 52, { letterSpacing: -1, ...TABULAR }),
  title: type('bold', 26, 32, { letterSpacing: -0.4 }),
  figure: type('bold', 22, 28, TABULAR),
  heading: type('semibold', 17, 22),
  action: type('semibold', 16, 20),
  label: type('semibold', 14, 20),
  value: type('semibold', 14, 20, TABULAR),
  body: type('regular', 15, 22),
  small: type('regular', 14, 20),
  caption: type('regular', 13, 18),
  time: type('regular', 13, 18, TABULAR),
  badge: type('semibold', 13, 18),
};

/** A4, in points. */
export const PAPER = { width: 595, height: 842, margin: 36 };
