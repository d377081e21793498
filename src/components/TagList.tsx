import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Row from './Row';
import Tag, { type TagProps } from './Tag';

interface Props {
  tags: TagProps[];
}

export default function TagList({ tags }: Props): ReactNode {
  return (
    <Row isWrapping gap={4} style={styles.list}>
      {tags.map((tag, index) => (
        <Tag key={index} {...tag} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { minHeight: 24 },
});
