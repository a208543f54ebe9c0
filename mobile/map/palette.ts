const light = {
  land: '#F1F0E9',
  // In drawing order.
  areas: {
    built_up: '#F0EDE6',
    forest: '#D2E6C8',
    industrial: '#E8E5E6',
    airport: '#E2E4EA',
    commercial: '#FAE9DA',
    campus: '#F2E9CE',
    hospital: '#F8DEDD',
    park: '#C9E5BF',
    water: '#AAD3EE',
  },
  railway: '#A2A5AE',
  roads: {
    local: { fill: '#FFFFFF', casing: '#D9D4C8' },
    collector: { fill: '#FFF7D9', casing: '#E0D2A4' },
    arterial: { fill: '#FFE39E', casing: '#E8C372' },
    motorway: { fill: '#F8C38C', casing: '#DFA062' },
  },
  labels: {
    halo: '#FBFAF6',
    city: '#1F2E36',
    district: '#596972',
    road: '#46535A',
    landmark: '#2B6782',
    business: '#7D6552',
  },
};

export type Palette = typeof light;

const dark: Palette = {
  land: '#142227',
  areas: {
    built_up: '#18262E',
    forest: '#17302A',
    industrial: '#1F2B35',
    airport: '#212F3B',
    commercial: '#2A2D30',
    campus: '#29322F',
    hospital: '#322B33',
    park: '#1C3D31',
    water: '#1D4763',
  },
  railway: '#5A6B76',
  roads: {
    local: { fill: '#30434E', casing: '#131F26' },
    collector: { fill: '#41555F', casing: '#131F26' },
    arterial: { fill: '#5F5E4E', casing: '#131F26' },
    motorway: { fill: '#7A6444', casing: '#131F26' },
  },
  labels: {
    halo: '#101B21',
    city: '#EEF3F5',
    district: '#A3B4BD',
    road: '#CBD7DD',
    landmark: '#8FC0D6',
    business: '#BDAA96',
  },
};

export const palettes = { light, dark };
