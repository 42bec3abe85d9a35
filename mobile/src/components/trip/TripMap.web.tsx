export { TripSketch as TripMap } from './TripSketch';
