import { StyleSheet, View, type ViewProps } from 'react-native';

/** A view that touch, keyboard focus and screen readers skip while `isInert`. */
export function InertView({ isInert, style, ...props }: ViewProps & { isInert: boolean }) {
  return (
    <View
      collapsable={false}
      {...props}
      {...(isInert && { inert: true, 'aria-hidden': true })}
      style={[style, isInert && styles.inert]}
    />
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
