import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import logo from '../../assets/logo.json';

export function Logo() {
  return (
    <View role="img" aria-label="Lotlane">
      <SvgXml xml={logo.xml} width={135} height={38} />
    </View>
  );
}
