import { Image } from 'expo-image';

export function Logo({ size, style }) {
  return (
    <Image
      source={require('../../assets/logo.png')}
      accessibilityLabel=""
      style={[{ width: size, height: size, borderRadius: size / 2 }, style]}
    />
  );
}
