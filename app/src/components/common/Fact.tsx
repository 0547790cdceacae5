import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Txt } from './Txt';

/** A name at the left and its value at the right, or under it when they do not fit. */
export const Fact = ({ name, value }: { name: string; value: string }) => (
  <Row wrap spread accessible style={styles.fact}>
    <Txt ink="secondary">{name}</Txt>
    <Txt weight="medium">{value}</Txt>
  </Row>
);

const styles = StyleSheet.create({ fact: { rowGap: 0 } });
