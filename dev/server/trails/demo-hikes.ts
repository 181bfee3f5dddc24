import type { TrailSurface } from '@vadrouille/domain/trails/trail-attributes';

export type Waypoint = [lon: number, lat: number, elevationM: number];

export interface DemoHike {
  /** With the first waypoint, it matches a hike of the sample data. */
  name: string;
  distanceKm: number;
  surface: TrailSurface;
  waypoints: Waypoint[];
  /** The track returns from the last waypoint by the same way, which `distanceKm` includes. */
  isOutAndBack?: boolean;
  /** They replace the altitudes of the track. */
  publishedFigures?: Record<'gainM' | 'lossM' | 'minElevationM' | 'maxElevationM', number>;
  /** The station at the start. */
  stationName?: string;
}

/** Model-written sketches of the routes. They must not be used on the ground. */
// prettier-ignore
export const DEMO_HIKES: readonly DemoHike[] = [
  // Exactly 4 km with 400 m up and down, which is more than the real climb: 1 h 48 min.
  { name: 'Sentier du puy de Pariou', distanceKm: 4, surface: 'dirt', waypoints: [
    [2.9925, 45.799, 990], [2.985, 45.8, 1080], [2.978, 45.799, 1230], [2.9725, 45.7962, 1390],
    [2.978, 45.7942, 1260], [2.986, 45.7955, 1100], [2.9925, 45.799, 990],
  ] },
  { name: 'Boucle du Roc de Chère', distanceKm: 3.6, surface: 'dirt', waypoints: [
    [6.2075, 45.8535, 550], [6.2065, 45.8495, 590], [6.2035, 45.8462, 610], [6.1995, 45.8495, 645],
    [6.197, 45.854, 600], [6.2015, 45.8565, 570], [6.2075, 45.8535, 550],
  ] },
  { name: 'Grand Balcon Nord', distanceKm: 5.6, surface: 'rock', waypoints: [
    [6.8853, 45.9015, 2310], [6.886, 45.906, 2200], [6.897, 45.914, 2110], [6.906, 45.923, 2075],
    [6.913, 45.9265, 2200], [6.918, 45.9255, 2080], [6.9178, 45.9315, 1913],
  ] },
  { name: "Tour de l'île aux Moines", distanceKm: 11.2, surface: 'mixed', waypoints: [
    [-2.849, 47.5985, 4], [-2.841, 47.602, 14], [-2.8425, 47.5928, 22], [-2.83, 47.5902, 6],
    [-2.8485, 47.5902, 18], [-2.8535, 47.578, 24], [-2.859, 47.567, 5], [-2.86, 47.574, 16],
    [-2.853, 47.586, 27], [-2.849, 47.5985, 4],
  ] },
  { name: 'Côte sauvage de Quiberon', distanceKm: 5.8, surface: 'dirt', waypoints: [
    [-3.154, 47.525, 15], [-3.1515, 47.518, 22], [-3.149, 47.51, 8], [-3.1475, 47.501, 24],
    [-3.1405, 47.491, 10], [-3.1355, 47.48, 16],
  ] },
  { name: "Sentier des douaniers de Ploumanac'h", distanceKm: 3.6, surface: 'gravel', waypoints: [
    [-3.461, 48.8195, 20], [-3.4685, 48.8228, 36], [-3.4748, 48.829, 14], [-3.4785, 48.834, 26],
    [-3.4825, 48.8368, 15], [-3.485, 48.832, 5],
  ] },
  { name: 'Boucle du Val sans Retour', distanceKm: 3.8, surface: 'dirt', waypoints: [
    [-2.288, 48.005, 105], [-2.286, 48.0005, 92], [-2.278, 48.001, 120], [-2.27, 48.003, 160],
    [-2.275, 48.0055, 182], [-2.282, 48.0045, 150], [-2.288, 48.005, 105],
  ] },
  { name: 'Sentier des Roches', distanceKm: 7.4, surface: 'rock', waypoints: [
    [7.024, 48.063, 1135], [7.0275, 48.056, 1060], [7.03, 48.049, 990], [7.021, 48.042, 1040],
    [7.0165, 48.0375, 1360], [7.01, 48.044, 1270], [7.018, 48.054, 1250], [7.024, 48.063, 1135],
  ] },
  { name: "Tour des lacs d'Ayous", distanceKm: 13, surface: 'mixed', waypoints: [
    [-0.452, 42.867, 1420], [-0.461, 42.853, 1540], [-0.479, 42.849, 1845], [-0.488, 42.848, 1950],
    [-0.495, 42.84, 2085], [-0.49, 42.835, 2150], [-0.481, 42.837, 1943], [-0.469, 42.841, 1640],
    [-0.457, 42.851, 1545], [-0.452, 42.867, 1420],
  ] },
  { name: 'Chemin des Cascades', distanceKm: 4.2, surface: 'rock', waypoints: [
    [-0.11, 42.873, 1050], [-0.119, 42.866, 1220], [-0.13, 42.859, 1330], [-0.14, 42.851, 1496],
  ] },
  { name: 'Sentier des Ocres', distanceKm: 1.3, surface: 'dirt', waypoints: [
    [5.2955, 43.9005, 320], [5.2985, 43.901, 300], [5.301, 43.8995, 288], [5.298, 43.898, 305],
    [5.2955, 43.9005, 320],
  ] },
  { name: 'Chemin de Nietzsche', distanceKm: 1.7, surface: 'rock', stationName: 'Èze', waypoints: [
    [7.3565, 43.7225, 15], [7.3545, 43.7255, 130], [7.3572, 43.7295, 240], [7.3605, 43.7305, 330],
    [7.3617, 43.7282, 400],
  ] },
  { name: 'Montée à Montségur', distanceKm: 2.4, surface: 'rock', isOutAndBack: true, waypoints: [
    [1.833, 42.87, 900], [1.8275, 42.873, 1050], [1.8322, 42.8755, 1200],
  ] },
  { name: 'Traversée du Sancy, étape 1', distanceKm: 11.5, surface: 'rock', waypoints: [
    [2.809, 45.575, 1050], [2.799, 45.561, 1400], [2.798, 45.543, 1700], [2.8142, 45.5283, 1885],
    [2.834, 45.524, 1750], [2.852, 45.51, 1350],
  ] },
  { name: 'Traversée du Sancy, étape 2', distanceKm: 8.6, surface: 'dirt', waypoints: [
    [2.852, 45.51, 1350], [2.872, 45.499, 1260], [2.888, 45.5005, 1210], [2.911, 45.503, 1130],
    [2.933, 45.5125, 1020],
  ] },
  { name: 'Traversée du Sancy, étape 3', distanceKm: 8.2, surface: 'gravel', waypoints: [
    [2.933, 45.5125, 1020], [2.927, 45.533, 1130], [2.935, 45.555, 1010], [2.943, 45.574, 840],
  ] },
  { name: 'Boucle de la forêt de Tronçais', distanceKm: 6.5, surface: 'dirt',
    publishedFigures: { gainM: 70, lossM: 70, minElevationM: 225, maxElevationM: 275 }, waypoints: [
    [2.71, 46.652, 230], [2.728, 46.654, 260], [2.734, 46.642, 275], [2.716, 46.639, 245],
    [2.71, 46.652, 230],
  ] },
];
