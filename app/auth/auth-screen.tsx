import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/text';
import { DARK, FIXED } from '@/constants/colors';
import { COLUMN, GUTTER, RADIUS } from '@/constants/layout';
import { ThemeContext } from '@/context/theme-context';
import { AuthFields } from './auth-fields';

export function AuthScreen(): ReactNode {
  return (
    <ThemeContext value={DARK}>
      <StatusBar style="light" />
      <LinearGradient colors={FIXED.signInGradient} style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaView style={styles.fill}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <View style={styles.brand}>
                <Image aria-hidden source={require('@/assets/icons/icon.png')} style={styles.icon} />
                <Text variant="title" role="heading">
                  Warehouse
                </Text>
                <Text ink="neutral" centered>
                  Receive, put away, count and pick.
                </Text>
              </View>
              <AuthFields />
            </ScrollView>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </LinearGradient>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...COLUMN, maxWidth: 440, flexGrow: 1, justifyContent: 'center', padding: GUTTER, gap: GUTTER },
  brand: { alignItems: 'center', gap: 4, marginBottom: 8 },
  icon: { width: 72, height: 72, borderRadius: RADIUS.large, marginBottom: 8 },
});
