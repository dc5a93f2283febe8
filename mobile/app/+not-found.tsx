export { BrokenLink as default } from '../components/shell/BrokenLink';
