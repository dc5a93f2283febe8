// Jest has no gestures. The browser tests swipe.
export default function Swipeable({ children }) {
  return children;
}
