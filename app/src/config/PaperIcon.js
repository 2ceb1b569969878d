import Ionicons from '@expo/vector-icons/Ionicons';

// Those of the date picker's icons that the two sets name differently.
const IONICON_NAMES = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'caret-down',
  'menu-up': 'caret-up',
};

/** Takes the place of Paper's own icon set, through metro.config.cjs. */
export default function PaperIcon({ name, ...props }) {
  return <Ionicons name={IONICON_NAMES[name] ?? name} {...props} />;
}
