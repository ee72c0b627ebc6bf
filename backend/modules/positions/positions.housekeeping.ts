export { forgetOldPositions as maintainPositions } from '../tracks/tracks.retention';
