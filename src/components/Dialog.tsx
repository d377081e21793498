import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { BACKDROP_COLOR } from '../constants/colors';
import { SPACING } from '../constants/layout';
import Card from './Card';

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
}

export default function Dialog({ title, onClose, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Card title={title} style={styles.card}>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: BACKDROP_COLOR },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
  },
  card: { width: '100%', maxWidth: 420, gap: SPACING.md, padding: SPACING.md },
});
