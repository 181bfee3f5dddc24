/** The colours of one lighting condition. Terrain darkens from `far` to `foreground`. */
export interface IllustrationPalette {
  skyTop: string;
  skyBottom: string;
  sun: string;
  /** Clouds, snow, foam and sails. */
  highlight: string;
  /** Windows and silhouettes; translucent, it shades any other colour. */
  shadow: string;
  far: string;
  mountain: string;
  meadow: string;
  hill: string;
  forest: string;
  foreground: string;
  water: string;
  shallows: string;
  sand: string;
  rock: string;
  wall: string;
  tile: string;
  slate: string;
  accent: string;
}

const noon: IllustrationPalette = {
  skyTop: '#8FC3DE',
  skyBottom: '#D3E8EE',
  sun: '#FFF6D8',
  highlight: '#FFFFFF',
  shadow: '#1B2F38',
  far: '#A9C3D0',
  mountain: '#7C9DB5',
  meadow: '#9DBB7C',
  hill: '#5F9468',
  forest: '#33684F',
  foreground: '#1F493B',
  water: '#3A8FB0',
  shallows: '#7CC8CB',
  sand: '#EDD5A3',
  rock: '#B5A58C',
  wall: '#F6EBD3',
  tile: '#BF6244',
  slate: '#46607A',
  accent: '#D5503A',
};

const mist: IllustrationPalette = {
  ...noon,
  skyTop: '#9CCBC6',
  skyBottom: '#DDEAD6',
  far: '#B4CBC4',
  mountain: '#83A6A6',
  meadow: '#A5BE8E',
  hill: '#62937A',
  forest: '#356A59',
  water: '#3D939C',
  shallows: '#8FCFC4',
  rock: '#A7A692',
  slate: '#44626C',
};

const golden: IllustrationPalette = {
  ...noon,
  skyTop: '#EFB27C',
  skyBottom: '#F9D9A6',
  highlight: '#FFF8EA',
  shadow: '#3A2A2A',
  far: '#DDB99C',
  mountain: '#B4948A',
  meadow: '#BDB46C',
  hill: '#7C9155',
  forest: '#466640',
  foreground: '#2B472F',
  water: '#4A8E9A',
  shallows: '#9CCBBB',
  sand: '#F0CD92',
  rock: '#C09468',
  wall: '#FFF0D2',
  tile: '#AC5034',
  slate: '#5A566A',
};

const dusk: IllustrationPalette = {
  ...noon,
  skyTop: '#8C8FBF',
  skyBottom: '#FBD2B2',
  sun: '#FFEFCF',
  highlight: '#FFF0E8',
  shadow: '#272741',
  far: '#BFA9BF',
  mountain: '#8B86AC',
  meadow: '#8FA389',
  hill: '#587D72',
  forest: '#345858',
  foreground: '#203D40',
  water: '#4E78A3',
  shallows: '#9BB5CC',
  sand: '#E9C4A4',
  rock: '#AE8F8A',
  wall: '#F9DFCA',
  tile: '#AA5450',
  slate: '#474C73',
};

const autumn: IllustrationPalette = {
  ...noon,
  skyTop: '#8FBCD0',
  skyBottom: '#EBDFC4',
  shadow: '#30292A',
  far: '#BFC0BC',
  mountain: '#929BA8',
  meadow: '#DAB468',
  hill: '#B98446',
  forest: '#5E6539',
  foreground: '#38452E',
  water: '#3F8097',
  shallows: '#8DBFC0',
  rock: '#A99681',
  tile: '#A34A32',
};

const dawn: IllustrationPalette = {
  ...noon,
  skyTop: '#E7A9B0',
  skyBottom: '#FCE6D2',
  highlight: '#FFF6F0',
  far: '#D5BCC4',
  mountain: '#A39BB6',
  meadow: '#B4C588',
  hill: '#6F9C78',
  water: '#6C9BB8',
  shallows: '#C3D3DA',
  rock: '#BFA096',
};

const azure: IllustrationPalette = {
  ...noon,
  skyTop: '#3F86C9',
  skyBottom: '#A9D3EE',
  far: '#8FB2D2',
  mountain: '#5F86AE',
  meadow: '#B9C862',
  hill: '#58993F',
  forest: '#2B6A3A',
  water: '#1C76B4',
  shallows: '#52C3D2',
  rock: '#CDBB9A',
};

export const scenePalettes = { noon, mist, golden, dusk, autumn, dawn, azure } as const;

/** Darker than the scene palettes, because white text is drawn over the hero. */
export const heroPalettes = {
  morning: {
    ...mist,
    skyTop: '#3F76A8',
    skyBottom: '#FFC9AE',
    highlight: '#F6E3CD',
    far: '#8E9FBA',
    mountain: '#4A6F88',
    hill: '#37695F',
    forest: '#245144',
    foreground: '#16382E',
  },
  afternoon: {
    ...noon,
    skyTop: '#23649A',
    skyBottom: '#96C5D4',
    highlight: '#E4F0F4',
    far: '#6C9AB8',
    mountain: '#406F92',
    hill: '#3A7058',
    forest: '#25553F',
    foreground: '#173A2D',
  },
  evening: {
    ...dusk,
    skyTop: '#463F73',
    skyBottom: '#F09E62',
    sun: '#FFDDA1',
    highlight: '#F5C4A8',
    far: '#9C7286',
    mountain: '#5F5579',
    hill: '#3B5259',
    forest: '#263F41',
    foreground: '#172C2B',
  },
  night: {
    ...dusk,
    skyTop: '#0B1730',
    skyBottom: '#2F5273',
    sun: '#F3EED6',
    highlight: '#A9BFD8',
    shadow: '#060D1A',
    far: '#2C4866',
    mountain: '#213A55',
    hill: '#183640',
    forest: '#11292E',
    foreground: '#0A1C1D',
  },
} as const satisfies Record<string, IllustrationPalette>;

/** Colours of objects that keep their hue under every palette. */
export const motifColors = {
  lavender: '#8A6FC0',
  lavenderShade: '#54438C',
  porphyry: '#C4673F',
  ochre: '#EDB65C',
  rose: '#E9A08C',
  leaf: '#7FAE4E',
  timber: '#5C3A28',
} as const;
