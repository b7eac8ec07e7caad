export { socket } from './deviceSocket';
