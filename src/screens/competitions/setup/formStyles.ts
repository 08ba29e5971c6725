import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const formStyles = StyleSheet.create({ card: { gap: spacing.md } });
