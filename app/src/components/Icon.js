import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../styles/theme';

export const Icon = ({ name, size = 22, color = colors.text }) => (
  <Ionicons name={name} size={size} color={color} aria-hidden />
);
