import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import badge from '../../../assets/badge.png';
import { space } from '../../theme';

export function Logo(): ReactElement {
  return <Image aria-hidden source={badge} style={styles.logo} />;
}

const styles = StyleSheet.create({ logo: { width: 28, height: 28, marginLeft: space.md - space.xs } });
