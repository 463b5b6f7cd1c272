import { StyleSheet } from 'react-native';
import { Stack } from './Stack';
import { Text } from './Text';

export function CenteredMessage({ title, message }: { title: string; message?: string }) {
  return (
    <Stack gap="sm" style={styles.container}>
      <Text role="heading" aria-level={2} variant="section" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" align="center">
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
